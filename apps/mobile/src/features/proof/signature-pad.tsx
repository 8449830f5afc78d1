import {
  encodeSignature,
  SIGNATURE_BOX,
  type Point,
  type Stroke,
} from '@courier/domain/delivery/signature';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Grid } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { FullScreenModal } from '../photos/full-screen-modal';
import { SignatureImage } from './signature-image';

interface SignaturePadProps {
  /** Shown until the user clears it or starts a new signature. */
  initialSignature: string | null;
  onDone: (signature: string | null) => void;
  onDismiss: () => void;
}

export function SignaturePad({
  initialSignature,
  onDone,
  onDismiss,
}: SignaturePadProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const [strokes, setStrokes] = useState<Stroke[]>();
  const frameRef = useRef({ left: 0, top: 0, width: 1 });
  const signature = strokes ? encodeSignature(strokes) : initialSignature;

  function getPoint({ nativeEvent }: GestureResponderEvent): Point {
    const { left, top, width } = frameRef.current;
    const scale = SIGNATURE_BOX.width / width;
    return { x: (nativeEvent.pageX - left) * scale, y: (nativeEvent.pageY - top) * scale };
  }

  function startStroke(event: GestureResponderEvent): void {
    // On Android, `locationX` is relative to another view once the finger leaves the pad.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    frameRef.current = { ...frameRef.current, left: pageX - locationX, top: pageY - locationY };
    const point = getPoint(event);
    setStrokes((previous = []) => [...previous, [point]]);
  }

  function extendStroke(event: GestureResponderEvent): void {
    const point = getPoint(event);
    setStrokes((previous = []) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), point]]);
  }

  return (
    <FullScreenModal
      title={t`Signature`}
      onDismiss={onDismiss}
      footer={
        <Grid>
          <Button label={t`Clear`} variant="outlined" onPress={() => setStrokes([])} />
          <Button label={t`Done`} icon="check" onPress={() => onDone(signature)} />
        </Grid>
      }
    >
      <Column style={styles.content}>
        <View
          accessible
          role="img"
          aria-label={t`Signature pad`}
          onLayout={({ nativeEvent }) => {
            frameRef.current.width = nativeEvent.layout.width;
          }}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startStroke}
          onResponderMove={extendStroke}
          style={[styles.pad, { backgroundColor: colors.card, borderColor: colors.outline }]}
        >
          <View style={[styles.baseline, { backgroundColor: colors.border }]} />
          <SignatureImage signature={signature} width="100%" strokeWidth={5} />
        </View>
        <Text color={colors.secondaryText} selectable={false} style={styles.hint}>
          {t`Ask the receiver to sign with a finger.`}
        </Text>
      </Column>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  pad: { borderWidth: 1, borderRadius: RADIUS.card, pointerEvents: 'box-only' },
  baseline: { position: 'absolute', left: SPACING.xl, right: SPACING.xl, bottom: '22%', height: 1 },
  hint: { textAlign: 'center' },
});
