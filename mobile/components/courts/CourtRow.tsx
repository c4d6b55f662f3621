import type { Court } from '@pickup/core/api/courts';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Tag } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { distanceLabel } from '@/lib/courts/distance';

export function addressLine({ address, city }: Court): string {
  return city && !address.includes(city) ? [address, city].filter(Boolean).join(', ') : address;
}

interface Props {
  court: Court;
  selected?: boolean;
  actions?: ReactNode;
  /** Runs before the court opens. */
  onOpen?(): void;
  /** Given, a press chooses the court instead of opening it. */
  onPick?(court: Court): void;
  testID?: string;
}

export function CourtRow({
  court,
  onOpen,
  onPick,
  testID = 'court-row',
  ...row
}: Props): ReactElement {
  const details = [court.surface === 'indoor' && 'Indoor', addressLine(court)];
  return (
    <Row
      {...row}
      testID={testID}
      leading={
        <Icon
          name={court.surface === 'indoor' ? 'business-outline' : 'basketball-outline'}
          tone="accent"
        />
      }
      title={court.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Column gap="xs" align="flex-end">
          {court.distanceM !== null && (
            <Text variant="smallStrong" tone="highlight">
              {distanceLabel(court.distanceM)}
            </Text>
          )}
          {court.status === 'pending' && <Tag label="Pending" tone="progress" />}
        </Column>
      }
      onPress={() => {
        if (onPick) return onPick(court);
        onOpen?.();
        router.push(`/court/${court.id}`);
      }}
    />
  );
}
