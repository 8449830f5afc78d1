import { SIGNATURE_BOX } from '@courier/domain/delivery/signature';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui/theme';
import { TILE_SIZE } from '../photos/proof-tile';

const VIEW_BOX = [0, 0, SIGNATURE_BOX.width, SIGNATURE_BOX.height].join(' ');

interface SignatureImageProps {
  signature: string | null;
  width: DimensionValue;
  /** In units of `SIGNATURE_BOX`. */
  strokeWidth: number;
}

export function SignatureImage({ signature, width, strokeWidth }: SignatureImageProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.box, { width }]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {signature ? (
          <Path
            d={signature}
            fill="none"
            stroke={colors.text}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : null}
      </Svg>
    </View>
  );
}

export function SignatureThumbnail({ signature }: { signature: string }): ReactNode {
  return <SignatureImage signature={signature} width={2 * TILE_SIZE} strokeWidth={7} />;
}

const styles = StyleSheet.create({
  box: { aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height, pointerEvents: 'none' },
});
