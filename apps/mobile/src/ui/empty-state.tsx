import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useColors, type Tone } from './theme';
import { useIsSlow } from './use-is-slow';

export interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'variant'>;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.tones[tone].background }]}>
        <Icon name={icon} size={40} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color={colors.secondaryText} style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

/** Shown when a search or a filter leaves no rows. */
export function NoMatchState({ onClear }: { onClear?: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t`Nothing matches`}
      message={t`Check the spelling or try fewer words.`}
      action={onClear && { label: t`Show all`, variant: 'tonal', onPress: onClear }}
    />
  );
}

/** The spinner appears once loading is slow, or at once with `isAlreadySlow`. */
export function LoadingState({ isAlreadySlow }: { isAlreadySlow?: boolean }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isSlow = useIsSlow() || isAlreadySlow;
  return (
    <View accessible role="progressbar" aria-label={t`Loading`} style={styles.container}>
      {isSlow && <ActivityIndicator aria-hidden size="large" color={colors.brand} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconCircle: { padding: 20, marginBottom: SPACING.sm, borderRadius: RADIUS.round },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
