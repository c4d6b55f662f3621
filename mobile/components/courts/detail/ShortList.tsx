import type { ReactElement, ReactNode } from 'react';
import { MoreButton } from '@/components/ui/MoreButton';
import { Section } from '@/components/ui/Section';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { Pages } from '@/lib/api/hooks';

interface Props<T> {
  title: string;
  action?: ReactNode;
  pages: Pick<Pages<T, unknown>, 'query' | 'items'>;
  /** One line, which says what would fill it. */
  empty: string;
  children(items: T[]): ReactNode;
}

/** A section of a screen that scrolls, whose list grows on request. */
export function ShortList<T>({
  title,
  action,
  pages: { query, items },
  empty,
  children,
}: Props<T>): ReactElement {
  return (
    <Section title={title} action={action}>
      <Loaded query={query}>
        {() =>
          items.length > 0 ? (
            children(items)
          ) : (
            <Text variant="small" tone="muted">
              {empty}
            </Text>
          )
        }
      </Loaded>
      <MoreButton label="Show more" hint={title} query={query} />
    </Section>
  );
}
