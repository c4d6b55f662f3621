import { type Format, FORMATS, MAX_SIDE } from '@pickup/core/api/games';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatLabel } from '@/lib/format';
import { space } from '@/lib/theme';
import type { StepProps } from './props';

const HINTS: Record<Format, string> = {
  '1v1': 'One on one',
  '3v3': 'Three a side',
  '5v5': 'Five a side',
  pickup: `1 to ${MAX_SIDE} a side`,
};

export function FormatStep({ entry, onAnswer }: StepProps): ReactElement {
  return (
    <Inline gap="md" align="stretch" wrap>
      {FORMATS.map((format) => (
        <Card
          key={format}
          kind={format === entry.format ? 'selected' : 'plain'}
          label={`${formatLabel(format)}, ${HINTS[format]}`}
          onPress={() => onAnswer({ format })}
          style={styles.tile}
        >
          <Text variant="score" numberOfLines={1} adjustsFontSizeToFit>
            {formatLabel(format)}
          </Text>
          <Text variant="small" tone="muted">
            {HINTS[format]}
          </Text>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    gap: 0,
    minHeight: 128,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
