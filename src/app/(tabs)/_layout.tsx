import { useFocusEffect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '@/components/shell/TabBar';
import { AboveTabBar } from '@/components/ui/Screen';
import { noteTabsShown } from '@/hooks/useGoBack';

export default function TabsLayout(): ReactElement {
  useFocusEffect(noteTabsShown);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AboveTabBar.Provider value>{children}</AboveTabBar.Provider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
