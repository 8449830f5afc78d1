import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from './button';
import { buildCallUrl, buildMapUrl, buildWhatsAppUrl } from './contact-urls';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { StyleSheet } from 'react-native';
import { SPACING } from './theme';
import { useOpenUrl } from './use-open-url';

type Channel = 'call' | 'whatsApp' | 'map';

const ALL_CHANNELS: readonly Channel[] = ['call', 'whatsApp', 'map'];

interface ContactButtonsProps {
  name: string;
  phone: string;
  /** The full address with its city, as the map's destination. */
  address: string;
  whatsAppMessage?: string;
  channels?: readonly Channel[];
  /** `icons` fits the `actions` of a list row. */
  variant?: 'buttons' | 'icons';
}

interface ContactAction {
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  onPress: () => Promise<void>;
}

export function ContactButtons({
  name,
  phone,
  address,
  whatsAppMessage,
  channels = ALL_CHANNELS,
  variant = 'buttons',
}: ContactButtonsProps): ReactNode {
  const { t } = useLingui();
  const openUrl = useOpenUrl();
  const actions: Record<Channel, ContactAction> = {
    call: {
      label: t`Call`,
      accessibilityLabel: t`Call ${name}`,
      icon: 'phone',
      onPress: () => openUrl(buildCallUrl(phone)),
    },
    whatsApp: {
      label: t`Chat`,
      accessibilityLabel: t`Chat with ${name} on WhatsApp`,
      icon: 'whatsapp',
      onPress: () => openUrl(buildWhatsAppUrl(phone, whatsAppMessage)),
    },
    map: {
      label: t`Map`,
      accessibilityLabel: t`Map to ${name}`,
      icon: 'navigation-variant',
      onPress: () => openUrl(buildMapUrl(address)),
    },
  };

  if (variant === 'icons') {
    return channels.map((channel) => {
      const { accessibilityLabel, icon, onPress } = actions[channel];
      return (
        <IconButton
          key={channel}
          label={accessibilityLabel}
          icon={icon}
          tone="brand"
          onPress={onPress}
        />
      );
    });
  }
  return (
    <Row wraps style={styles.row}>
      {channels.map((channel) => (
        <Button
          key={channel}
          variant="tonal"
          size="compact"
          style={styles.button}
          {...actions[channel]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
