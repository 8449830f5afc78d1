import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';
import { SyncBadge } from './sync-badge';
import { Text } from './text';
import { SPACING, useColors } from './theme';

interface TabScreenProps extends ScreenContentProps {
  title: string;
}

/** The root screen of a tab. Its header shows the sync badge while work is unsent. */
export function TabScreen({ title, ...contentProps }: TabScreenProps): ReactNode {
  const header = (
    <Row wraps style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <SyncBadge variant="compact" />
    </Row>
  );
  return <ScreenFrame header={header} isAboveTabBar {...contentProps} />;
}

interface HeroTabScreenProps extends ScreenContentProps {
  /** The line above the title. */
  overline: string;
  title: string;
}

/** A tab with the brand-coloured header and the full sync badge. */
export function HeroTabScreen({ overline, title, ...contentProps }: HeroTabScreenProps): ReactNode {
  const colors = useColors();
  const header = (
    <View style={styles.hero}>
      <Text variant="detail" color={colors.onHeroSecondary}>
        {overline}
      </Text>
      <Text role="heading" variant="title" color={colors.onHero}>
        {title}
      </Text>
      <SyncBadge variant="full" />
    </View>
  );
  return <ScreenFrame header={header} isHero isAboveTabBar {...contentProps} />;
}

const styles = StyleSheet.create({
  header: { rowGap: 0, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  title: { flexGrow: 1, paddingVertical: 9 },
  hero: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
