import { extractScannedCodes } from '@courier/domain/numbers/label-code';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../services';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { RADIUS } from '../../ui/theme';
import { CameraPanel } from '../scanning/camera-panel';
import { StatusLookup } from './status-lookup';

function StatusCheck({ initialText }: { initialText: string }): ReactNode {
  const { t } = useLingui();
  const { scanFeedback } = useServices();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  // A keyboard-style scanner types after the previous number.
  const code = extractScannedCodes(text).at(-1);

  function getError(): string | undefined {
    if (code?.kind === 'mistyped') return t`This number looks mistyped`;
    if (code?.kind === 'manifest') return t`This is a manifest code. Enter a receipt number.`;
    return !code && isSubmitted ? t`A receipt number is WB, 3 letters and 9 digits` : undefined;
  }

  function changeText(newText: string): void {
    setText(newText);
    setIsSubmitted(false);
    setIsScanning(false);
  }

  function submitText(submittedText: string): void {
    setText(extractScannedCodes(submittedText).at(-1)?.text ?? submittedText);
    setIsSubmitted(true);
  }

  function toggleCamera(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function readBarcode(barcodeText: string): void {
    const [scannedCode] = extractScannedCodes(barcodeText);
    if (!scannedCode) return;
    scanFeedback.playSignal(scannedCode.kind === 'receipt' ? 'accepted' : 'refused');
    changeText(scannedCode.text);
  }

  const numberInput = (
    <TextInput
      label={t`Receipt number`}
      kind="code"
      value={text}
      error={getError()}
      autoFocus={initialText === ''}
      selectTextOnFocus
      enterKeyHint="search"
      onChangeText={changeText}
      onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      action={{
        label: isScanning ? t`Close the camera` : t`Scan`,
        icon: isScanning ? 'close' : 'barcode-scan',
        tone: 'brand',
        onPress: toggleCamera,
      }}
    />
  );
  const result =
    code?.kind === 'receipt' ? (
      <StatusLookup key={code.text} number={code.text} />
    ) : (
      <EmptyState
        icon="package-variant"
        title={t`Where is the parcel?`}
        message={t`Type or scan a receipt number from any branch.`}
      />
    );
  return (
    <Screen title={t`Status check`} toolbar={numberInput}>
      {isScanning ? (
        <>
          <CameraPanel
            deniedMessage={t`The camera reads the barcodes on labels. Allow it in the phone's settings, or type the number above.`}
            onBarcode={readBarcode}
            style={styles.camera}
          />
          <Text
            variant="detail"
            style={styles.hint}
          >{t`Point the camera at a label or a printed receipt.`}</Text>
        </>
      ) : (
        result
      )}
    </Screen>
  );
}

export function StatusCheckScreen(): ReactNode {
  const { number = '' } = useLocalSearchParams<{ number?: string }>();
  return <StatusCheck key={number} initialText={number} />;
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
  camera: { height: 300, borderRadius: RADIUS.card, overflow: 'hidden' },
});
