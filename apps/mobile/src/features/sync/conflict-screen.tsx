import { queryEditConflict, type EditConflict } from '@courier/client/outbox/edit-conflicts';
import type { CommandRequest } from '@courier/domain/commands/registry';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Fill, Grid } from '../../ui/layout';
import { navigateBack, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors, type Tone } from '../../ui/theme';
import { ValueRow } from '../../ui/value-row';
import { DiscardDialog } from './failed-item-overlay';
import { ResolvedItemScreen } from './resolved-item-screen';
import { useFieldComparisons } from './use-field-comparisons';
import { useResolveItem } from './use-resolve-item';

function CopyValue({
  label,
  value,
  tone,
}: {
  label: string;
  value: string;
  tone: Tone;
}): ReactNode {
  const { t } = useLingui();
  const { tones } = useColors();
  return (
    <Fill accessible style={[styles.copy, { backgroundColor: tones[tone].background }]}>
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
      <Text>{value || t`(empty)`}</Text>
    </Fill>
  );
}

function ConflictReview({ conflict }: { conflict: EditConflict }): ReactNode {
  const { t } = useLingui();
  const { item, overwriteRequest } = conflict;
  const resolveItem = useResolveItem(item.id);
  const comparisons = useFieldComparisons(conflict);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const differingFields = comparisons.filter((field) => field.currentValue !== field.localValue);
  const equalFields = comparisons.filter(
    (field) => field.currentValue === field.localValue && field.currentValue !== '',
  );

  async function applyLocalCopy(request: CommandRequest): Promise<void> {
    if (await resolveItem({ action: 'correct', build: () => request })) navigateBack();
  }

  const footer = (
    <Grid>
      <Button
        label={t`Discard`}
        variant="outlined"
        isDestructive
        onPress={() => setIsDiscarding(true)}
      />
      {overwriteRequest && (
        <Button label={t`Apply mine`} onPress={() => applyLocalCopy(overwriteRequest)} />
      )}
    </Grid>
  );
  return (
    <Screen
      title={t`Review conflict`}
      subtitle={conflict.type === 'receipt' ? conflict.current.number : conflict.current.senderName}
      footer={footer}
    >
      <Banner
        tone="waiting"
        message={
          overwriteRequest
            ? t`Someone else saved a change before yours arrived. Apply your copy over theirs, or discard it.`
            : t`This can no longer be edited, so your copy can only be discarded.`
        }
      />
      {differingFields.map(({ label, currentValue, localValue }) => (
        <Card key={label} title={label}>
          <Grid>
            <CopyValue label={t`Saved now`} value={currentValue} tone="neutral" />
            <CopyValue label={t`Mine`} value={localValue} tone="brand" />
          </Grid>
        </Card>
      ))}
      <Card title={t`The same in both`}>
        {equalFields.map(({ label, currentValue }) => (
          <ValueRow key={label} label={label} value={currentValue} />
        ))}
      </Card>
      {isDiscarding && (
        <DiscardDialog
          item={item}
          onResolved={navigateBack}
          onDismiss={() => setIsDiscarding(false)}
        />
      )}
    </Screen>
  );
}

export function ConflictScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const conflict = useLiveQuery(queryEditConflict(useAccount().actor, id));
  if (!conflict) return <ResolvedItemScreen isLoading={conflict === undefined} />;
  return <ConflictReview conflict={conflict} />;
}

const styles = StyleSheet.create({ copy: { padding: SPACING.sm, borderRadius: RADIUS.field } });
