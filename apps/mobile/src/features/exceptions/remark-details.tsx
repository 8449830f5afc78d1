import type { Remark } from '@courier/domain/receipts/remark';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';

export function RemarkDetails({ remark }: { remark: Remark }): ReactNode {
  const { t } = useLingui();
  const { text, correctedAddress, correctedPhone } = remark;
  return (
    <>
      {text !== '' && <Text>{text}</Text>}
      {correctedAddress !== null && <Text>{t`New address: ${correctedAddress}`}</Text>}
      {correctedPhone !== null && <Text>{t`New phone: ${correctedPhone}`}</Text>}
    </>
  );
}
