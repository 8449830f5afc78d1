import { getShortCityName } from '@courier/domain/cities/cities';
import type { Customer } from '@courier/domain/customers/customer';
import { useLingui } from '@lingui/react/macro';
import { use, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../i18n/join-details';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Fill } from '../../ui/layout';
import { ListItem } from '../../ui/list-row';
import { ScrollControlContext } from '../../ui/scroll-area';
import { Text } from '../../ui/text';

interface CustomerSuggestionsProps {
  customers: Customer[];
  onSelect: (customer: Customer) => void;
}

export function CustomerSuggestions({ customers, onSelect }: CustomerSuggestionsProps): ReactNode {
  const { t } = useLingui();
  const scrollControl = use(ScrollControlContext);
  const firstRowRef = useRef<View>(null);

  /** The keyboard can cover everything beneath the focused field. */
  function revealFirstRow(): void {
    if (firstRowRef.current) scrollControl?.scrollIntoView(firstRowRef.current);
  }

  return (
    <View role="group" aria-label={t`Past customers`} onLayout={revealFirstRow}>
      <ListCard>
        {customers.map((customer, index) => (
          <View
            key={customer.phone + customer.address}
            ref={index === 0 ? firstRowRef : undefined}
            collapsable={false}
          >
            <ListItem onPress={() => onSelect(customer)}>
              <Icon name="history" tone="brand" />
              <Fill>
                <Text variant="rowTitle">{customer.name}</Text>
                <Text variant="detail">{customer.phone}</Text>
                <Text variant="detail" numberOfLines={1}>
                  {joinDetails(getShortCityName(customer.city), customer.address)}
                </Text>
              </Fill>
            </ListItem>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
