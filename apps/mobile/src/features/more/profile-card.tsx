import { queryRecord } from '@courier/client/records/record-queries';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { ROLE_LABELS } from '../../i18n/labels';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

export function ProfileCard(): ReactNode {
  const { t } = useLingui();
  const { tones } = useColors();
  const { profile, branch } = useAccount();
  const storedUser = useLiveQuery(queryRecord('user', profile.id));
  const user = storedUser ?? profile;
  return (
    <Card>
      <Row gap="md">
        <View style={[styles.avatar, { backgroundColor: tones.brand.background }]}>
          <Icon name="account" size={28} tone="brand" />
        </View>
        <Fill>
          <Text variant="heading">{user.name}</Text>
          <Text variant="detail">{`${t(ROLE_LABELS[profile.role])} · ${branch.name} (${branch.code})`}</Text>
          <Text variant="detail">{user.authSubject}</Text>
        </Fill>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ avatar: { padding: SPACING.md, borderRadius: RADIUS.round } });
