import { findCorrection } from '@courier/client/outbox/corrections';
import { isDiscardable } from '@courier/client/outbox/resolve-items';
import type { SyncLogEntry } from '@courier/client/outbox/sync-log';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { Button, type ButtonProps } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { OverlayKind } from './failed-item-overlay';
import { useResolveItem } from './use-resolve-item';

const SUBJECT_PATHS = { receipt: '/receipts', manifest: '/manifests', pickup: '/pickups' };

interface FailedItemButtonsProps {
  entry: SyncLogEntry;
  onOpenOverlay: (kind: OverlayKind) => void;
}

function ItemButton(props: ButtonProps): ReactNode {
  return <Button size="compact" variant="tonal" style={styles.button} {...props} />;
}

/** An item without a correction of its own opens its record, where the step can be taken again. */
function CorrectionButton({ entry, onOpenOverlay }: FailedItemButtonsProps): ReactNode {
  const { t } = useLingui();
  const { id } = entry.item;
  const subject = entry.subjects.filter(({ isStored }) => isStored).at(-1);
  const openOverlay = (): void => onOpenOverlay('correct');
  switch (findCorrection(entry.item)?.kind) {
    case 'review_conflict':
      return (
        <ItemButton
          label={t`Review`}
          variant="filled"
          onPress={() => router.navigate(`/sync-log/${id}/conflict`)}
        />
      );
    case 'edit_receipt':
      return (
        <ItemButton
          label={t`Correct`}
          variant="filled"
          onPress={() => router.navigate(`/sync-log/${id}/correct`)}
        />
      );
    case 'renumber':
    case 'choose_courier':
    case 'accept_unlisted':
      return <ItemButton label={t`Correct`} variant="filled" onPress={openOverlay} />;
    case undefined:
      return (
        subject && (
          <ItemButton
            label={t`View`}
            onPress={() => router.navigate(`${SUBJECT_PATHS[subject.type]}/${subject.id}`)}
          />
        )
      );
  }
}

export function FailedItemButtons({ entry, onOpenOverlay }: FailedItemButtonsProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const { item } = entry;
  const resolveItem = useResolveItem(item.id);
  const isApplied = item.state === 'partial';
  const isConflict = findCorrection(item)?.kind === 'review_conflict';
  const needsFormerRole =
    item.payload.assignment?.role === 'supervisor' && actor.role !== 'supervisor';
  const evidenceHint = needsFormerRole
    ? t`You recorded this as a supervisor. Ask a supervisor to give you that role again, then press Retry.`
    : t`Proof and cash cannot be discarded. If Retry does not help, ask your supervisor.`;
  return (
    <Column gap="xs" style={styles.container}>
      <Row wraps>
        <CorrectionButton entry={entry} onOpenOverlay={onOpenOverlay} />
        {isApplied && (
          <ItemButton label={t`Got it`} onPress={() => resolveItem({ action: 'discard' })} />
        )}
        {!isApplied && !isConflict && (
          <ItemButton label={t`Retry`} onPress={() => resolveItem({ action: 'retry' })} />
        )}
        {!isApplied && isDiscardable(item) && (
          <ItemButton
            label={t`Discard`}
            variant="text"
            isDestructive
            onPress={() => onOpenOverlay('discard')}
          />
        )}
      </Row>
      {!isDiscardable(item) && <Text variant="detail">{evidenceHint}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm },
  button: { flexGrow: 1 },
});
