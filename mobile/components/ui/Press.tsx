import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isMotionReduced } from '@/lib/device/motion';

export interface PressProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it dims under the thumb, and shrinks unless motion is reduced. */
export function Press({ style, role = 'button', ...rest }: PressProps): ReactElement {
  // Not an animated component: a screen mounts dozens of these, and each would slow its opening.
  return (
    <Pressable
      role={role}
      {...rest}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced() && styles.shrunk,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.96 }] },
});
