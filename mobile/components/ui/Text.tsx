import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { color, type Tone, type } from '@/lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: Tone;
  center?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  center,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[
        type[variant],
        { color: color[tone], flexShrink: 1 },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
