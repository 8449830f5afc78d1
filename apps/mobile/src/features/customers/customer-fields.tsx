import { queryCustomerSuggestions } from '@courier/client/customers/customer-suggestions';
import type { Customer, Party } from '@courier/domain/customers/customer';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useLiveQuery } from '../../client/use-live-query';
import { TextField } from '../../ui/form/text-field';
import { CustomerSuggestions } from './customer-suggestions';
import { PARTY_LABELS } from './party-labels';

const FIELD_NAMES = {
  sender: { phone: 'senderPhone', name: 'senderName', address: 'senderAddress' },
  recipient: { phone: 'recipientPhone', name: 'recipientName', address: 'recipientAddress' },
};

interface CustomerFieldsProps {
  party: Party;
  onSelectCustomer: (customer: Customer) => void;
}

/** The phone, name and address fields of a form, with past customers offered while typing. */
export function CustomerFields({ party, onSelectCustomer }: CustomerFieldsProps): ReactNode {
  const { t } = useLingui();
  const fieldNames = FIELD_NAMES[party];
  const labels = PARTY_LABELS[party];
  const [typing, setTyping] = useState<{ field: 'phone' | 'name'; text: string }>();
  const suggestionsQuery = queryCustomerSuggestions(typing?.text ?? '');
  const customers = useLiveQuery(suggestionsQuery) ?? [];
  const searchedField = customers.length > 0 ? typing?.field : undefined;

  function hideSuggestions(): void {
    setTyping(undefined);
  }

  function selectCustomer(customer: Customer): void {
    hideSuggestions();
    onSelectCustomer(customer);
    Keyboard.dismiss();
  }

  const suggestions = <CustomerSuggestions customers={customers} onSelect={selectCustomer} />;
  return (
    <>
      <TextField
        name={fieldNames.phone}
        label={t`Phone`}
        accessibilityLabel={t(labels.phone)}
        kind="phone"
        defersError={searchedField === 'phone'}
        onFocus={hideSuggestions}
        onChangeText={(text) => setTyping({ field: 'phone', text })}
      />
      {searchedField === 'phone' && suggestions}
      <TextField
        name={fieldNames.name}
        label={t`Name`}
        accessibilityLabel={t(labels.name)}
        kind="name"
        onFocus={hideSuggestions}
        onChangeText={(text) => setTyping({ field: 'name', text })}
      />
      {searchedField === 'name' && suggestions}
      <TextField
        name={fieldNames.address}
        label={t`Address`}
        accessibilityLabel={t(labels.address)}
        kind="address"
        onFocus={hideSuggestions}
      />
    </>
  );
}
