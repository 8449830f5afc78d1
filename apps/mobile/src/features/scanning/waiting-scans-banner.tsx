import type { ScanTarget } from '@courier/client/scanning/scan-target';
import { queryWaitingScanCounts } from '@courier/client/scanning/waiting-scans';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveQuery } from '../../client/use-live-query';
import { joinDetails } from '../../i18n/join-details';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Fill, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface WaitingScansBannerProps {
  /** Defaults to every target. */
  target?: ScanTarget;
  /** For a screen whose content has no margin of its own. */
  hasMargin?: boolean;
}

/** Counts the waiting scans and opens their list. It renders nothing when there are none. */
export function WaitingScansBanner({ target, hasMargin }: WaitingScansBannerProps): ReactNode {
  const { t } = useLingui();
  const counts = useLiveQuery(queryWaitingScanCounts(target));
  const { waitingCount = 0, refusedCount = 0 } = counts ?? {};
  if (waitingCount + refusedCount === 0) return null;

  const tone = refusedCount > 0 ? 'problem' : 'waiting';
  const countTexts = [
    refusedCount > 0 &&
      t`${plural(refusedCount, { one: '# scan refused', other: '# scans refused' })}`,
    waitingCount > 0 &&
      t`${plural(waitingCount, { one: '# scan waiting', other: '# scans waiting' })}`,
  ];
  return (
    <Card
      tone={tone}
      style={hasMargin && styles.margin}
      onPress={() => router.navigate('/scan/waiting')}
    >
      <Row>
        <Icon
          name={refusedCount > 0 ? 'alert-circle-outline' : 'timer-sand'}
          size={20}
          tone={tone}
        />
        <Fill>
          <Text variant="label" tone={tone}>
            {joinDetails(...countTexts)}
          </Text>
        </Fill>
        <Icon name="chevron-right" size={20} tone={tone} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
