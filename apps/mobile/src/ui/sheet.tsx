import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinnedContent } from './font-scale';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { ScrollArea } from './scroll-area';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { useBottomInset } from './use-bottom-inset';

interface SheetProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
  /** Stays above the scrolling content, and gives the sheet its full height. */
  toolbar?: ReactNode;
}

/** A bottom sheet with scrolling content. It is open for as long as it is mounted. */
export function Sheet({ title, onDismiss, toolbar, children }: SheetProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const bottomInset = useBottomInset();
  return (
    <Overlay label={title} placement="bottom" onDismiss={onDismiss}>
      <View
        style={[
          styles.sheet,
          toolbar ? styles.fullHeight : null,
          { backgroundColor: colors.card, paddingBottom: bottomInset },
        ]}
      >
        <PinnedContent>
          <Row style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton label={t`Close`} icon="close" onPress={onDismiss} />
          </Row>
          {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        </PinnedContent>
        <ScrollArea contentStyle={styles.content}>{children}</ScrollArea>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    marginTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fullHeight: { flexGrow: 1 },
  header: { paddingVertical: SPACING.sm, paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  title: { flex: 1 },
  toolbar: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg },
});
