import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

/** A line on what an action will do, or with `isFault` on why it could not be done. */
export function Notice({
  children,
  isFault,
}: {
  children: string;
  isFault?: boolean;
}): ReactElement {
  const tone = isFault ? 'loss' : 'muted';
  return (
    <Inline align="flex-start" role={isFault ? 'alert' : undefined}>
      <Icon name={isFault ? 'alert-circle' : 'information-circle-outline'} size={18} tone={tone} />
      <Text variant="small" tone={tone}>
        {children}
      </Text>
    </Inline>
  );
}
