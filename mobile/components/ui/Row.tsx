import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { color, radius, space } from '@/lib/theme';
import { Icon } from './Icon';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A value or tag. A row that can be pressed shows a chevron when there is none. */
  trailing?: ReactNode;
  /** Buttons, which sit outside the pressed area. */
  actions?: ReactNode;
  selected?: boolean;
  /** Lines of each text before it is cut. */
  lines?: number;
  onPress?: () => void;
  testID?: string;
}

export function Row({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  selected,
  lines = 1,
  onPress,
  testID,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={lines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" numberOfLines={lines}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && !actions && <Icon name="chevron-forward" size={18} tone="faint" />)}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]} testID={testID}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions && (
        <Inline gap="xs" style={styles.actions}>
          {actions}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.panel,
  },
  selected: { borderColor: color.accent, backgroundColor: color.accentWash },
  main: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  pressed: { backgroundColor: color.outline },
  actions: { paddingRight: space.sm },
});
