import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface Props {
  title?: string;
  icon?: IconName;
  children: string;
}

export function Tip({ title, icon = 'bulb-outline', children }: Props): ReactElement {
  return (
    <Inline gap="md" align="flex-start">
      <Icon name={icon} size={18} tone="highlight" />
      <Column gap="xs" grow>
        {title && (
          <Text variant="label" tone="highlight">
            {title}
          </Text>
        )}
        <Text variant="small">{children}</Text>
      </Column>
    </Inline>
  );
}
