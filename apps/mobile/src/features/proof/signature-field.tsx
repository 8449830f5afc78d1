import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useFormField } from '../../ui/form/use-form-field';
import { IconTile, ProofTile } from '../photos/proof-tile';
import { SignatureThumbnail } from './signature-image';
import { SignaturePad } from './signature-pad';

export function SignatureField({ name }: { name: string }): ReactNode {
  const { t } = useLingui();
  const { value: signature, setValue } = useFormField<string | null>(name);
  const [isPadOpen, setIsPadOpen] = useState(false);

  function openPad(): void {
    Keyboard.dismiss();
    setIsPadOpen(true);
  }

  function saveSignature(newSignature: string | null): void {
    setValue(newSignature);
    setIsPadOpen(false);
  }

  return (
    <>
      {signature ? (
        <ProofTile label={t`Change signature`} onPress={openPad}>
          <SignatureThumbnail signature={signature} />
        </ProofTile>
      ) : (
        <IconTile label={t`Signature`} icon="draw" onPress={openPad} />
      )}
      {isPadOpen && (
        <SignaturePad
          initialSignature={signature}
          onDone={saveSignature}
          onDismiss={() => setIsPadOpen(false)}
        />
      )}
    </>
  );
}
