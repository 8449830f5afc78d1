import { useMemo, type ReactNode } from 'react';
import { drawSheetPixels, type Sheet } from '../../printer/paper-roll';
import { usePolledValue } from '../use-polled-value';

/** The edge of the paper that the print head does not reach. */
const MARGIN_DOTS = 24;

/** Each phone's frame has the phone's name as its window name. */
function listPhoneWindows(): Window[] {
  return [...document.querySelectorAll('iframe')].flatMap((frame) => frame.contentWindow ?? []);
}

function drawSheetUrl(sheet: Sheet, rowCount: number): string {
  const canvas = document.createElement('canvas');
  canvas.width = sheet.widthDots + 2 * MARGIN_DOTS;
  canvas.height = rowCount + MARGIN_DOTS;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  const imageData = new ImageData(drawSheetPixels(sheet), sheet.widthDots);
  context.putImageData(imageData, MARGIN_DOTS, MARGIN_DOTS);
  return canvas.toDataURL();
}

export function PrintedSheet({ sheet }: { sheet: Sheet }): ReactNode {
  const rowCount = usePolledValue(() => sheet.rows.length);
  const imageUrl = useMemo(() => drawSheetUrl(sheet, rowCount), [sheet, rowCount]);

  return (
    <figure className="printed-sheet">
      <figcaption>
        <span className="hint">Hold to camera</span>
        {listPhoneWindows().map((phoneWindow) => (
          <button
            key={phoneWindow.name}
            aria-label={`Hold to the camera of phone ${phoneWindow.name}`}
            onClick={() => void phoneWindow.phone?.camera.holdImage(imageUrl)}
          >
            {phoneWindow.name}
          </button>
        ))}
      </figcaption>
      <img src={imageUrl} alt={sheet.lines.join(' ')} />
    </figure>
  );
}
