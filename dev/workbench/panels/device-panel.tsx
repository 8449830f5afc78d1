import { mdiCellphoneCog } from '@mdi/js';
import { useEffect, useState, type ReactNode } from 'react';
import { Panel, Switch, type PanelProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

export function DevicePanel({
  phone,
  onRestart,
}: PanelProps & { onRestart: () => void }): ReactNode {
  const isOnline = usePolledValue(phone.network.isOnline);
  const [isStorageFull, setIsStorageFull] = useState(false);
  useEffect(() => {
    phone.storage.setFull(isStorageFull);
  }, [phone, isStorageFull]);

  return (
    <Panel title="Device" icon={mdiCellphoneCog}>
      <Switch label="Network" isOn={isOnline} onChange={phone.network.setOnline} />
      <Switch label="Storage full" isOn={isStorageFull} onChange={setIsStorageFull} />
      <button onClick={onRestart}>Restart the app</button>
    </Panel>
  );
}
