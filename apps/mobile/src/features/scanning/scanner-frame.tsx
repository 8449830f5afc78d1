import { useLingui } from '@lingui/react/macro';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { PinnedContent } from '../../ui/font-scale';
import { IconButton } from '../../ui/icon-button';
import { Fill } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { CameraPanel } from './camera-panel';
import { NumberField } from './number-field';

interface ScannerFrameProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The camera's share of the window height. */
  cameraHeightRatio: number;
  banner: ReactNode;
  /** An open dialog or sheet. The number field regains the focus when it closes. */
  overlay?: ReactNode;
  footer?: ReactNode;
  onBarcode: (text: string) => void;
  onSubmitText: (text: string) => void;
}

/** A screen with the camera, a result banner and the number field above `children`. */
export function ScannerFrame({
  cameraHeightRatio,
  banner,
  overlay,
  onBarcode,
  onSubmitText,
  children,
  ...screenProps
}: ScannerFrameProps): ReactNode {
  const { t } = useLingui();
  const { height } = useWindowDimensions();
  const [isTyping, setIsTyping] = useState(false);
  const modeButton = (
    <IconButton
      label={isTyping ? t`Use the camera` : t`Type the number`}
      icon={isTyping ? 'barcode-scan' : 'keyboard-outline'}
      onPress={() => setIsTyping(!isTyping)}
    />
  );

  return (
    <Screen {...screenProps} actions={modeButton} isScrollable={false}>
      {!isTyping && (
        // With large text, the permission message scrolls instead of pushing the field off the screen.
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="always"
          style={styles.camera}
        >
          <CameraPanel
            deniedMessage={t`The camera reads the barcodes on labels. Allow it in the phone's settings, or type the number below.`}
            onBarcode={onBarcode}
            style={{ height: height * cameraHeightRatio }}
          />
        </ScrollView>
      )}
      <PinnedContent>{banner}</PinnedContent>
      <NumberField
        isTyping={isTyping}
        isCovered={Boolean(overlay)}
        onStartTyping={() => setIsTyping(true)}
        onSubmit={onSubmitText}
      />
      <Fill>{children}</Fill>
      {overlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { flexGrow: 0 },
});
