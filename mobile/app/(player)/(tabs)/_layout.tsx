import { getInbox } from '@pickup/core/api/games';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { answerFirst } from '@/components/shell/answer-first';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePages } from '@/lib/api/hooks';
import { useRequestCount } from '@/lib/friends/use-request-count';
import { color } from '@/lib/theme';

export default function TabsLayout(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const tabs: [name: string, title: string, icon: IconName, waiting?: number][] = [
    ['index', 'Home', 'home', usePages(getInbox, {}).first?.total],
    ['courts', 'Courts', 'basketball'],
    ['friends', 'Friends', 'people', useRequestCount()],
    ['profile', 'Profile', 'person'],
  ];
  return (
    <Tabs
      screenLayout={answerFirst}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: color.accent,
        tabBarInactiveTintColor: color.faint,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: 58 + bottom, borderTopWidth: 1 },
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
        tabBarBadgeStyle: {
          backgroundColor: color.accent,
          color: color.onAccent,
          fontWeight: '800',
        },
      }}
    >
      {tabs.map(([name, title, icon, waiting]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: waiting || undefined,
            tabBarAccessibilityLabel: waiting ? `${title}, ${waiting} waiting` : title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} tone={focused ? 'accent' : 'faint'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
