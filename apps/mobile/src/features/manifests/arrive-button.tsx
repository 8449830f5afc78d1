import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useSubmit } from '../../client/use-submit';
import { Button, type ButtonProps } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';

interface ArriveButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  manifestId: string;
  /** The parcels that have not been scanned, and so would be missing. */
  missingCount: number;
  onArrived?: () => void;
}

/** Ends an outbound manifest. It asks first when that would leave parcels missing. */
export function ArriveButton({
  manifestId,
  missingCount,
  onArrived,
  ...buttonProps
}: ArriveButtonProps): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const [isConfirming, setIsConfirming] = useState(false);

  async function arriveManifest(): Promise<void> {
    setIsConfirming(false);
    if (await submit(() => ({ name: 'manifest.arrive', input: { manifestId } }))) onArrived?.();
  }

  return (
    <>
      <Button
        {...buttonProps}
        onPress={missingCount > 0 ? () => setIsConfirming(true) : arriveManifest}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t`${plural(missingCount, { one: '# parcel was not scanned', other: '# parcels were not scanned' })}`}
          message={t`Parcels that were not scanned are listed as missing. You can still scan one that turns up later.`}
          confirmLabel={t`Mark arrived`}
          onConfirm={arriveManifest}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
