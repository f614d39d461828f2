import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    />
  );
}
