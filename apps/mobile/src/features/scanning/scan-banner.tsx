import { isRecordedScan, type RecordedScan, type ScanOutcome } from '@courier/client/scanning/scan';
import { SCAN_SIGNALS, type ScanSignal } from '@courier/client/scanning/scan-signal';
import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { Button } from '../../ui/button';
import { Icon, type IconName } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MAX_HEADER_FONT_SCALE, SPACING, useColors, type Tone } from '../../ui/theme';

const SIGNAL_APPEARANCES: Record<ScanSignal, { tone: Tone; icon: IconName }> = {
  accepted: { tone: 'success', icon: 'check-circle' },
  notice: { tone: 'waiting', icon: 'information' },
  refused: { tone: 'problem', icon: 'close-circle' },
};

interface ScanBannerProps {
  outcome: ScanOutcome;
  describeAccepted?: (scan: RecordedScan) => string;
  /** Offered for a parcel of several pieces. */
  onCountPieces?: (scan: RecordedScan) => void;
}

function useOutcomeLines({ outcome, describeAccepted }: ScanBannerProps): string[] {
  const { t } = useLingui();
  const describeRefusal = useDescribeRefusal();

  switch (outcome.kind) {
    case 'accepted':
    case 'repeat': {
      const result = outcome.kind === 'accepted' ? describeAccepted?.(outcome) : t`Already scanned`;
      const summary = [result, outcome.receipt.recipientName].join(' · ');
      const { countedCount = 1, expectedCount = 1 } = outcome.pieceCount ?? {};
      return expectedCount > 1
        ? [summary, t`${countedCount} of ${expectedCount} pieces`]
        : [summary];
    }
    case 'refused':
      return [describeRefusal(outcome.refusal)];
    case 'waiting':
      return [t`Not on this device — check when online`, t`Kept until the receipt syncs`];
    case 'not_on_phone':
      return [t`Not on this device — check when online`];
    case 'manifest_code':
      return [t`This is a manifest code. Scan the parcel's label.`];
    case 'mistyped':
      return [t`This number looks mistyped`];
    case 'unrecognized':
      return [t`This number looks mistyped`, t`It has WB, 3 letters and 9 digits`];
    case 'not_saved':
      return [t`Not saved. Scan it again.`];
  }
}

/** The result of the latest scan, on the solid colour of its signal. */
export function ScanBanner(props: ScanBannerProps): ReactNode {
  const { outcome, onCountPieces } = props;
  const { t } = useLingui();
  const colors = useColors();
  const lines = useOutcomeLines(props);
  const { tone, icon } = SIGNAL_APPEARANCES[SCAN_SIGNALS[outcome.kind]];
  const textProps = { color: colors.onBrand, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };
  const announcement = [...lines, outcome.number].join('. ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors.tones[tone].text }]}>
      <Icon name={icon} size={30} color={colors.onBrand} />
      <Fill accessible role="status" testID="scan-result">
        <Text variant="rowTitle" numberOfLines={1} {...textProps}>
          {outcome.number}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="label" {...textProps}>
            {line}
          </Text>
        ))}
      </Fill>
      {isRecordedScan(outcome) && outcome.pieceCount && outcome.pieceCount.expectedCount > 1 && (
        <Button
          label={t`Count`}
          accessibilityLabel={t`Count pieces`}
          variant="tonal"
          size="compact"
          onPress={() => onCountPieces?.(outcome)}
        />
      )}
    </Row>
  );
}

/** Replaces `ScanBanner` while there is no result. */
export function ScanHint({ message }: { message: string }): ReactNode {
  const { tones } = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: tones.neutral.background }]}>
      <Text
        variant="label"
        tone="neutral"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.hint}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  hint: { textAlign: 'center' },
});
