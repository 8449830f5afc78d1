import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/formatters-context';
import { joinDetails } from '../../../i18n/join-details';
import { Card } from '../../../ui/card';
import { Fill } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING, useColors, type Tone } from '../../../ui/theme';

export interface TimelineEntry {
  id: string;
  title: string;
  at: string;
  /** The branch and the user, as far as the phone knows their names. */
  names: (string | undefined)[];
  /** Highlights the entry's marker. */
  tone?: Tone;
  details?: ReactNode;
}

function TimelineRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactNode {
  const colors = useColors();
  const { formatDateTime } = useFormatters();
  const highlight = entry.tone && colors.tones[entry.tone];
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.halo, { backgroundColor: highlight?.background }]}>
          <View style={[styles.dot, { backgroundColor: highlight?.text ?? colors.outline }]} />
        </View>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <Fill style={!isLast && styles.aboveNextRow}>
        <Text variant="rowTitle">{entry.title}</Text>
        <Text variant="detail">{joinDetails(formatDateTime(entry.at), ...entry.names)}</Text>
        {entry.details}
      </Fill>
    </View>
  );
}

/** Shows `entries`, which are in chronological order, with the newest on top. */
export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const { t } = useLingui();
  return (
    <Card title={t`Timeline`}>
      <View role="list">
        {[...entries].reverse().map((entry, index) => (
          <TimelineRow key={entry.id} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  rail: { alignItems: 'center' },
  halo: { padding: 5, borderRadius: RADIUS.round },
  dot: { width: 11, height: 11, borderRadius: RADIUS.round },
  line: { flex: 1, width: 2 },
  aboveNextRow: { paddingBottom: SPACING.md },
});
