import { getInbox } from '@pickup/core/api/games';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement, startTransition, useCallback, useOptimistic } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { usePages } from '@/lib/api/hooks';
import { useRequestCount } from '@/lib/friends/use-request-count';
import { letDraw } from '@/lib/let-draw';
import { color } from '@/lib/theme';

export const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'courts', title: 'Courts', icon: 'basketball' },
  { name: 'friends', title: 'Friends', icon: 'people' },
  { name: 'profile', title: 'Profile', icon: 'person' },
] as const;

// VoiceOver has no word for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabProps {
  name: string;
  title: string;
  icon: IconName;
  isOpen: boolean;
  waiting?: number;
  onOpen(name: string): void;
}

const Tab = memo(function Tab({
  name,
  title,
  icon,
  isOpen,
  waiting = 0,
  onOpen,
}: TabProps): ReactElement {
  const tone = isOpen ? 'accent' : 'faint';
  return (
    <Press
      role={TAB_ROLE}
      aria-selected={isOpen}
      aria-label={waiting > 0 ? `${title}, ${waiting} waiting` : title}
      style={styles.tab}
      onPress={() => onOpen(name)}
    >
      <Icon name={icon} size={24} tone={tone} />
      <Text tone={tone} allowFontScaling={false} style={styles.title}>
        {title}
      </Text>
      {waiting > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge count={waiting} />
        </View>
      )}
    </Press>
  );
});

/** The navigator's own bar draws every tab twice on each change, and its badges clip with large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const waiting: Record<string, number | undefined> = {
    index: usePages(getInbox, {}).first?.total,
    friends: useRequestCount(),
  };
  // The tab lights up at once, and its screen follows.
  const [open, light] = useOptimistic(state.routes[state.index]?.name);
  const { navigate } = navigation;
  const onOpen = useCallback(
    (name: string) =>
      startTransition(async () => {
        light(name);
        await letDraw();
        navigate(name);
      }),
    [light, navigate],
  );
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <Tab
          key={tab.name}
          {...tab}
          isOpen={tab.name === open}
          waiting={waiting[tab.name]}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.bar,
  },
  tab: { flex: 1, height: 57, alignItems: 'center', justifyContent: 'center', gap: 2 },
  title: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  badge: { position: 'absolute', top: 4, left: '50%', marginLeft: 2 },
});
