import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar, TabPage, TABS } from '@/components/shell/TabBar';
import { WhenReady } from '@/components/shell/WhenReady';
import { AboveTabBar } from '@/components/ui/Screen';

export default function MainTabs(): ReactNode {
  return (
    <AboveTabBar value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <TabPage>
            <WhenReady>{children}</WhenReady>
          </TabPage>
        )}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </Tabs>
    </AboveTabBar>
  );
}
