import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { answerFirst } from '@/components/shell/answer-first';
import { TabBar, TABS } from '@/components/shell/TabBar';

const OPTIONS = { headerShown: false };

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenLayout={answerFirst}
      screenOptions={OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
