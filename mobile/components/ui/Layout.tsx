import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/lib/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left, and lets its text shrink to fit. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: Props): ReactElement {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    ...(grow && { flex: 1, minWidth: 0 }),
    ...(wrap && { flexWrap: 'wrap' }),
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Inline({ gap = 'sm', align = 'center', style, ...rest }: Props): ReactElement {
  return <Column gap={gap} align={align} {...rest} style={[{ flexDirection: 'row' }, style]} />;
}
