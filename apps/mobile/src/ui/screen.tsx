import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { HeaderMenu, type MenuItem } from './header-menu';
import { IconButton } from './icon-button';
import { Fill, Row } from './layout';
import { ScreenFrame, type ScreenContentProps } from './screen-frame';
import { Text } from './text';
import { SPACING } from './theme';

/** The screen width that a receipt number needs beside two header buttons, at 100% text size. */
const NUMBER_TITLE_SCREEN_WIDTH = 320;

interface ScreenProps extends ScreenContentProps {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Rare actions. A `false` entry is left out, and so is an empty menu. */
  menuItems?: readonly (MenuItem | false)[];
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A screen above the tabs, with a back button. */
export function Screen({
  title,
  subtitle,
  actions,
  menuItems = [],
  ...contentProps
}: ScreenProps): ReactNode {
  const { t } = useLingui();
  const { width } = useWindowDimensions();
  const isNumberTitle = /\d$/.test(title);
  const maxTitleFontScale = isNumberTitle
    ? Math.max(1, width / NUMBER_TITLE_SCREEN_WIDTH)
    : undefined;
  const header = (
    <Row style={styles.header}>
      <IconButton label={t`Back`} icon="arrow-left" onPress={navigateBack} />
      <Fill>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={maxTitleFontScale}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {actions}
      <HeaderMenu items={menuItems.filter((item) => item !== false)} />
    </Row>
  );
  return <ScreenFrame header={header} {...contentProps} />;
}

const styles = StyleSheet.create({
  header: {
    gap: 0,
    minHeight: 60,
    paddingVertical: SPACING.xs,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.sm,
  },
});
