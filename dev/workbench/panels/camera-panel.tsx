import { mdiCameraOutline } from '@mdi/js';
import { useEffect, useState, type ReactNode } from 'react';
import { Panel, Switch, type PanelProps } from '../controls';
import { usePolledValue } from '../use-polled-value';
import { drawLabelImage } from './label-image';
import { LABEL_GROUPS, type LabelGroup } from './sample-labels';

const LABEL_REFRESH_INTERVAL_MS = 2000;

function useLabelGroups({ session }: PanelProps['phone']): LabelGroup[] {
  const [groups, setGroups] = useState<LabelGroup[]>();
  useEffect(() => {
    const interval = setInterval(
      () => void session.readQuery(LABEL_GROUPS).then(setGroups),
      LABEL_REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [session]);
  return groups ?? [];
}

export function CameraPanel({ phone }: PanelProps): ReactNode {
  const { camera } = phone;
  const labelGroups = useLabelGroups(phone);
  const isPermitted = usePolledValue(camera.isPermitted);
  const isHolding = usePolledValue(camera.isHolding);
  const isBrowserCameraUsed = usePolledValue(camera.isBrowserCameraUsed);
  const holdLabel = (code: string): Promise<void> => camera.holdImage(drawLabelImage(code));

  return (
    <Panel title="Camera" icon={mdiCameraOutline}>
      <select
        aria-label="Hold a label"
        value=""
        onChange={({ target }) => void holdLabel(target.value)}
      >
        <option value="">Hold a label…</option>
        {labelGroups.map(({ title, labels }) => (
          <optgroup key={title} label={title}>
            {labels.map(({ code, description }) => (
              <option key={code} value={code}>
                {description}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
      <input
        aria-label="Hold another code"
        placeholder="Or any code, then Enter"
        onKeyDown={({ key, currentTarget: { value } }) => {
          if (key === 'Enter' && value) void holdLabel(value);
        }}
      />
      {isHolding ? (
        <button onClick={camera.clear}>Take the label away</button>
      ) : (
        <p className="hint">With no label in view, a photo shows a sample doorstep.</p>
      )}
      <Switch label="Camera permission" isOn={isPermitted} onChange={camera.setPermitted} />
      <Switch
        label="Use the webcam"
        isOn={isBrowserCameraUsed}
        onChange={(isUsed) => void camera.setBrowserCameraUsed(isUsed)}
      />
    </Panel>
  );
}
