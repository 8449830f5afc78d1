import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Fill } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors, type Tone } from './theme';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  brand: 'information-outline',
  waiting: 'alert-outline',
  success: 'check-circle',
  problem: 'alert-circle-outline',
};

type BannerButtonProps = Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: BannerButtonProps;
}

/** It is quieter than the screen's pinned button, which remains the next step. */
export function BannerButton(props: BannerButtonProps): ReactNode {
  return <Button variant="surface" size="compact" {...props} />;
}

export function Banner({ tone, message, title, icon, action, children }: BannerProps): ReactNode {
  const { tones } = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].background }]}>
      <View
        accessible
        role={tone === 'problem' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.content}
      >
        <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} tone={tone} />
        <Fill>
          {title ? (
            <Text variant="rowTitle" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'detail' : 'label'} tone={tone}>
            {message}
          </Text>
        </Fill>
      </View>
      {action && <BannerButton {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.button },
  content: { flexDirection: 'row', gap: SPACING.sm },
});
