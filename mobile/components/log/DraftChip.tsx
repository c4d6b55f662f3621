import { router } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { savedDraft } from '@/lib/log/draft';
import { matchupLabel } from '@/lib/log/entry';
import { entriesOf } from '@/lib/log/steps';

export function DraftChip(): ReactElement | null {
  // It changes while Home is covered, and must not hold up the form in front.
  const draft = useDeferredValue(savedDraft.useValue());
  if (!draft?.hasWork) return null;
  const count = entriesOf(draft).length;
  return (
    <Row
      title="Finish your draft"
      subtitle={count > 1 ? `${count} games not submitted` : matchupLabel(draft.entry)}
      leading={<Icon name="create-outline" tone="accent" />}
      onPress={() => router.push('/log')}
    />
  );
}
