import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { Card, Divider } from '../../ui/card';
import { Icon, type IconName } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { SyncMark } from '../../ui/sync-mark';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import type { ManifestProps } from './manifest-gate';
import { ManifestStatusBadge } from './manifest-status-badge';
import { useManifestTexts } from './use-manifest-texts';

function IconLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={20} />
      <Fill>
        <Text>{text}</Text>
      </Fill>
    </Row>
  );
}

export function ManifestSummary({ manifest }: ManifestProps): ReactNode {
  const { t } = useLingui();
  const { formatDateTime } = useFormatters();
  const { describeRoute, describeTotals } = useManifestTexts();
  const { vehicleNote, createdAt, departedAt, arrivedAt } = manifest;
  const isRun = manifest.type === 'delivery_run';

  return (
    <Card>
      <Row>
        <ManifestStatusBadge status={manifest.status} />
        <SyncMark syncState={manifest.syncState} />
      </Row>
      <Text variant="amount">{describeRoute(manifest)}</Text>
      <IconLine icon="package-variant-closed" text={describeTotals(manifest)} />
      {vehicleNote ? (
        <IconLine icon={isRun ? 'moped-outline' : 'truck-outline'} text={vehicleNote} />
      ) : null}
      <Divider />
      <ValueRow label={t`Opened at`} value={formatDateTime(createdAt)} />
      {departedAt ? <ValueRow label={t`Departed at`} value={formatDateTime(departedAt)} /> : null}
      {arrivedAt ? (
        <ValueRow label={isRun ? t`Back at` : t`Arrived at`} value={formatDateTime(arrivedAt)} />
      ) : null}
    </Card>
  );
}
