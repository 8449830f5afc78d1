import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Overlay } from './overlay';
import { ScrollArea } from './scroll-area';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import type { PressHandler } from './use-guarded-press';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Buttons, stacked with the main one first. */
  actions: ReactNode;
  onDismiss: () => void;
}

/** A dialog is open for as long as it is mounted. */
export function Dialog({ title, message, actions, onDismiss, children }: DialogProps): ReactNode {
  const colors = useColors();
  return (
    <Overlay label={title} placement="center" onDismiss={onDismiss} ignoresBackdropPress>
      <View style={[styles.dialog, { backgroundColor: colors.card }]}>
        <ScrollArea contentStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {message ? <Text color={colors.secondaryText}>{message}</Text> : null}
          {children}
          <View style={styles.actions}>{actions}</View>
        </ScrollArea>
      </View>
    </Overlay>
  );
}

export interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  /** Defaults to "Go back". */
  dismissLabel?: string;
  isDestructive?: boolean;
  onConfirm: PressHandler;
}

export function ConfirmDialog({
  confirmLabel,
  dismissLabel,
  isDestructive,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog
      {...dialogProps}
      actions={
        <>
          <Button label={confirmLabel} isDestructive={isDestructive} onPress={onConfirm} />
          <Button
            label={dismissLabel ?? t`Go back`}
            variant="text"
            onPress={dialogProps.onDismiss}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    marginVertical: SPACING.xl,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: 20, paddingTop: SPACING.xl },
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
});
