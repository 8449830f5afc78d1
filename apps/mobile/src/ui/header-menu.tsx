import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { ScrollArea } from './scroll-area';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';
import type { PressHandler } from './use-guarded-press';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  isDestructive?: boolean;
}

export function HeaderMenu({ items }: { items: readonly MenuItem[] }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;

  function selectItem(item: MenuItem): unknown {
    setIsOpen(false);
    return item.onPress();
  }

  return (
    <>
      <IconButton label={t`More actions`} icon="dots-vertical" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Overlay label={t`More actions`} placement="top" onDismiss={() => setIsOpen(false)}>
          <View style={[styles.menu, { backgroundColor: colors.card }]}>
            <ScrollArea contentStyle={styles.items}>
              <View role="menu">
                {items.map((item) => {
                  const tone = item.isDestructive ? 'problem' : undefined;
                  return (
                    <Touchable
                      key={item.label}
                      role="menuitem"
                      onPress={() => selectItem(item)}
                      style={styles.item}
                    >
                      <Icon name={item.icon} tone={tone} />
                      <Text tone={tone} style={styles.label}>
                        {item.label}
                      </Text>
                    </Touchable>
                  );
                })}
              </View>
            </ScrollArea>
          </View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    alignSelf: 'flex-end',
    flexShrink: 1,
    minWidth: 220,
    maxWidth: '90%',
    margin: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  items: { paddingHorizontal: 0, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
