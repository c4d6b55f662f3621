import { getCrowns } from '@pickup/core/api/kings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MoreButton } from '@/components/ui/MoreButton';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { usePages } from '@/lib/api/hooks';
import { CrownIcon } from './CrownIcon';
import { reignLabel } from './reign-label';

export function Crowns({ userId }: { userId: string }): ReactElement | null {
  const { query, items } = usePages(getCrowns, { params: { id: userId } });
  if (items.length === 0) return null;
  return (
    <Section title="Crowns">
      {items.map(({ courtId, courtName, city, kingSince }) => (
        <Row
          key={courtId}
          testID="crown"
          leading={<CrownIcon />}
          title={courtName}
          subtitle={[reignLabel(kingSince), city].filter(Boolean).join(' · ')}
          onPress={() => router.push(`/court/${courtId}`)}
        />
      ))}
      <MoreButton label="More crowns" query={query} />
    </Section>
  );
}
