import { mdiOpenInNew } from '@mdi/js';
import type { ReactNode } from 'react';
import { Panel, type PanelProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

/** Shows the latest call, chat or map link that a real phone would have opened. */
export function LinksPanel({ phone }: PanelProps): ReactNode {
  const latestUrl = usePolledValue(() => phone.links.listOpened().at(-1));
  if (!latestUrl) return null;
  return (
    <Panel title="Opened link" icon={mdiOpenInNew}>
      <code>{decodeURIComponent(latestUrl)}</code>
    </Panel>
  );
}
