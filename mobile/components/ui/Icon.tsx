import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { sharedStyle } from '@/lib/shared-style';
import { color, type Tone } from '@/lib/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const lookOf = sharedStyle((fontSize: number, tone: Tone) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  color: color[tone],
}));

/**
 * Decorative: the control around it carries the label. The font is loaded at launch, so this is one
 * character of it, without the library's wrappers that check for it on every mount.
 */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={lookOf(size, tone)}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
