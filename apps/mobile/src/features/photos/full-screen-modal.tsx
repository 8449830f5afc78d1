import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinnedContent } from '../../ui/font-scale';
import { IconButton } from '../../ui/icon-button';
import { Fill, Row } from '../../ui/layout';
import { Overlay } from '../../ui/overlay';
import { Text } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useBottomInset } from '../../ui/use-bottom-inset';

const HEADER_HEIGHT = 60;

interface FullScreenModalProps extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
  onDismiss: () => void;
}

/** Covers the screen without scrolling. It is open for as long as it is mounted. */
export function FullScreenModal({
  title,
  footer,
  onDismiss,
  children,
}: FullScreenModalProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const bottomInset = useBottomInset();
  return (
    <Overlay
      label={title}
      placement="top"
      headerHeight={HEADER_HEIGHT}
      onDismiss={onDismiss}
      ignoresBackdropPress
    >
      <PinnedContent>
        <Fill style={{ backgroundColor: colors.background, paddingBottom: bottomInset }}>
          <Row style={styles.header}>
            <IconButton label={t`Close`} icon="close" onPress={onDismiss} />
            <Fill>
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </Fill>
          </Row>
          <Fill>{children}</Fill>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Fill>
      </PinnedContent>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { gap: 0, minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.xs },
  footer: { padding: SPACING.md },
});
