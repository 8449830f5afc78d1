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
import { DARK_COLORS, LIGHT_COLORS, SPACING, useColors } from '../../ui/theme';

// The whole number must fit beside the Count button on a 320 dp screen.
const MAX_NUMBER_FONT_SCALE = 1.2;

interface SignalAppearance {
  icon: IconName;
  color: string;
  backgroundColor: string;
}

/** Green, amber and red in both colour schemes, so that a signal is recognized without reading it. */
const SIGNAL_APPEARANCES: Record<ScanSignal, SignalAppearance> = {
  accepted: {
    icon: 'check-circle',
    color: LIGHT_COLORS.onBrand,
    backgroundColor: LIGHT_COLORS.tones.success.text,
  },
  notice: {
    icon: 'information',
    color: LIGHT_COLORS.text,
    backgroundColor: DARK_COLORS.tones.waiting.text,
  },
  refused: {
    icon: 'close-circle',
    color: LIGHT_COLORS.onBrand,
    backgroundColor: LIGHT_COLORS.tones.problem.text,
  },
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
  const lines = useOutcomeLines(props);
  const { icon, color, backgroundColor } = SIGNAL_APPEARANCES[SCAN_SIGNALS[outcome.kind]];
  // A long recipient name must not push the list off the screen.
  const maxLineCount = isRecordedScan(outcome) ? 2 : undefined;
  const announcement = [...lines, outcome.number].join('. ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Row style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={30} color={color} />
      <Fill accessible role="status" testID="scan-result">
        <Text
          variant="rowTitle"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        >
          {outcome.number}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="label" color={color} numberOfLines={maxLineCount}>
            {line}
          </Text>
        ))}
      </Fill>
      {isRecordedScan(outcome) && outcome.pieceCount && outcome.pieceCount.expectedCount > 1 && (
        <Button
          label={t`Count`}
          accessibilityLabel={t`Count pieces`}
          variant="surface"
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
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  hint: { textAlign: 'center' },
});
