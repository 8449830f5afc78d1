import { useEffect, useRef, type ReactNode } from 'react';
import { drawSheetPixels, type Sheet } from '../../printer/paper-roll';
import { usePolledValue } from '../use-polled-value';

/** The edge of the paper that the print head does not reach. */
const MARGIN_DOTS = 24;

/** Each phone's frame has the phone's name as its window name. */
function listPhoneWindows(): Window[] {
  return [...document.querySelectorAll('iframe')].flatMap((frame) => frame.contentWindow ?? []);
}

export function PrintedSheet({ sheet }: { sheet: Sheet }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const rowCount = usePolledValue(() => sheet.rows.length);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.fillStyle = 'white';
    context.fillRect(0, 0, context.canvas.width, context.canvas.height);
    context.putImageData(
      new ImageData(drawSheetPixels(sheet), sheet.widthDots),
      MARGIN_DOTS,
      MARGIN_DOTS,
    );
  }, [sheet, rowCount]);

  function holdToCamera({ phone }: Window): void {
    if (canvasRef.current) void phone?.camera.holdImage(canvasRef.current.toDataURL());
  }

  return (
    <figure className="printed-sheet">
      <figcaption>
        <span className="hint">Hold to camera</span>
        {listPhoneWindows().map((phoneWindow) => (
          <button
            key={phoneWindow.name}
            aria-label={`Hold to the camera of phone ${phoneWindow.name}`}
            onClick={() => holdToCamera(phoneWindow)}
          >
            {phoneWindow.name}
          </button>
        ))}
      </figcaption>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={sheet.lines.join(' ')}
        width={sheet.widthDots + 2 * MARGIN_DOTS}
        height={rowCount + MARGIN_DOTS}
      />
    </figure>
  );
}
