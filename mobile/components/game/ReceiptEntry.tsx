import type { RepEvent } from '@pickup/core/api/ledger';
import type { ReactElement, ReactNode } from 'react';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { signed, toneOfChange } from '@/lib/format';
import { repTitle, repWorking } from '@/lib/game/receipt';

interface Props {
  title: string;
  delta: number;
  unit: 'REP' | 'XP';
  note?: string | null;
  children?: ReactNode;
}

export function ReceiptEntry({ title, delta, unit, note, children }: Props): ReactElement {
  return (
    <Column gap="xs">
      <Inline justify="space-between">
        <Column gap="none" grow>
          <Text variant="strong">{title}</Text>
          {note ? (
            <Text variant="small" tone="muted">
              {note}
            </Text>
          ) : null}
        </Column>
        <Text variant="value" tone={toneOfChange(delta)}>
          {signed(delta)} {unit}
        </Text>
      </Inline>
      {children}
    </Column>
  );
}

export function ReceiptLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Inline justify="space-between" accessible>
      <Text variant="small" tone="muted" style={{ flexShrink: 0, maxWidth: '75%' }}>
        {label}
      </Text>
      <Text variant="smallStrong" numberOfLines={1}>
        {value}
      </Text>
    </Inline>
  );
}

/** One change to REP, with its working. */
export function RepEntry({ event }: { event: RepEvent }): ReactElement {
  return (
    <ReceiptEntry title={repTitle(event)} delta={event.delta} unit="REP" note={event.note}>
      {repWorking(event).map(([label, value]) => (
        <ReceiptLine key={label} label={label} value={value} />
      ))}
    </ReceiptEntry>
  );
}
