import { getGuests } from '@pickup/core/api/games';
import type { ReactElement } from 'react';
import { MoreButton } from '@/components/ui/MoreButton';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { usePages } from '@/lib/api/hooks';
import { ClaimLinkButton } from './ClaimLinkButton';

const PER_PAGE = 5;

export function UnclaimedGuests(): ReactElement | null {
  const { items, query } = usePages(getGuests, { query: { limit: PER_PAGE } });
  if (items.length === 0) return null;
  return (
    <Section title="Guests from your games">
      <Text variant="small" tone="muted">
        Send a guest their card, and they join with the games they already played.
      </Text>
      {items.map(({ id, name }) => (
        <ClaimLinkButton key={id} guestId={id} name={name} />
      ))}
      <MoreButton label="More guests" query={query} />
    </Section>
  );
}
