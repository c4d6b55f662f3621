import { getInbox } from '@pickup/core/api/games';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { answerFirst } from '@/components/shell/answer-first';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePages } from '@/lib/api/hooks';
import { useRequestCount } from '@/lib/friends/use-request-count';
import { color } from '@/lib/theme';

/** The navigator's own badge grows with the phone's text size until it is clipped. */
function TabIcon({
  name,
  focused,
  waiting = 0,
}: {
  name: IconName;
  focused: boolean;
  waiting?: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <Icon name={name} size={24} tone={focused ? 'accent' : 'faint'} />
      <View style={styles.badge}>
        <Badge count={waiting} />
      </View>
    </View>
  );
}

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
      }}
    >
      {tabs.map(([name, title, icon, waiting]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: waiting ? `${title}, ${waiting} waiting` : title,
            tabBarIcon: ({ focused }) => (
              <TabIcon name={icon} focused={focused} waiting={waiting} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, left: 14, width: 48, alignItems: 'flex-start' },
});
