import {
  fillParty,
  fillPastedParty,
  getCustomer,
  type Customer,
  type Party,
} from '@courier/domain/customers/customer';
import type { PastedCustomer } from '@courier/domain/customers/paste/pasted-customer';
import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Card } from '../../../ui/card';
import { useSnackbar } from '../../../ui/snackbar';
import { CustomerFields } from '../../customers/customer-fields';
import { PARTY_LABELS } from '../../customers/party-labels';
import { PasteButton } from '../../customers/paste-button';
import { DestinationFields } from './destination-fields';

const PARTY_ICONS = { sender: 'account', recipient: 'map-marker' } as const;

export function PartySection({ party }: { party: Party }): ReactNode {
  const { t } = useLingui();
  const showSnackbar = useSnackbar();
  const { values, setValues } = useFormikContext<ReceiptFormValues>();
  const [cityCandidates, setCityCandidates] = useState<string[]>([]);
  // With `values` in the paste handler's closure, the card would render on every keystroke.
  const valuesRef = useRef(values);
  useEffect(() => {
    valuesRef.current = values;
  }, [values]);

  function fillCustomer(customer: Customer): void {
    void setValues((currentValues) => fillParty(currentValues, party, customer));
    setCityCandidates([]);
  }

  function fillPastedCustomer(customer: PastedCustomer): void {
    const previousCustomer = getCustomer(valuesRef.current, party);
    void setValues((currentValues) => fillPastedParty(currentValues, party, customer));
    setCityCandidates(customer.cityCandidates);
    Keyboard.dismiss();
    showSnackbar(t`Pasted. Check the details.`, {
      action: { label: t`Undo`, onPress: () => fillCustomer(previousCustomer) },
    });
  }

  return (
    <Card
      title={t(PARTY_LABELS[party].title)}
      icon={PARTY_ICONS[party]}
      trailing={<PasteButton party={party} onPaste={fillPastedCustomer} />}
    >
      <CustomerFields party={party} onSelectCustomer={fillCustomer} />
      {party === 'recipient' && <DestinationFields cityCandidates={cityCandidates} />}
    </Card>
  );
}
