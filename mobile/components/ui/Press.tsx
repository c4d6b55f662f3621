import { type ReactElement, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it dims under the thumb, and shrinks unless motion is reduced. */
export function Press({ style, role = 'button', ...rest }: PressProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();
  return (
    <AnimatedPressable
      role={role}
      {...rest}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        pressed && { opacity: 0.8 },
        !still && {
          transform: [{ scale: pressed ? 0.96 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: 110,
        },
      ]}
    />
  );
}
