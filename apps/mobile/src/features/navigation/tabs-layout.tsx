import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../ui/icon';
import { TabBar } from '../../ui/tab-bar';
import { SignInPrompt } from '../session/sign-in-prompt';

const TABS: readonly { name: string; title: MessageDescriptor; icon: IconName }[] = [
  { name: 'index', title: msg({ message: 'Today', context: 'tab' }), icon: 'home' },
  { name: 'receipts', title: msg`Receipts`, icon: 'receipt-text' },
  { name: 'pickups', title: msg`Pickups`, icon: 'moped' },
  { name: 'manifests', title: msg`Manifests`, icon: 'truck' },
  { name: 'more', title: msg`More`, icon: 'dots-horizontal' },
];

export function TabsLayout(): ReactNode {
  const { t } = useLingui();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <SignInPrompt />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'brand' : 'neutral'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
