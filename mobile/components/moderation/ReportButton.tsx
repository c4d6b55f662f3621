import type { ReportKind } from '@pickup/core/api/moderation';
import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { ReportSheet } from './ReportSheet';
import { KIND_NAMES } from './wording';

export function ReportButton({ kind, id }: { kind: ReportKind; id: string }): ReactElement {
  // The id is held, since a list may reuse this button for another row while the sheet is open.
  const [reporting, setReporting] = useState<string>();
  return (
    <>
      <IconButton
        icon="flag-outline"
        tone="muted"
        label={`Report ${KIND_NAMES[kind]}`}
        onPress={() => setReporting(id)}
      />
      {reporting && (
        <ReportSheet kind={kind} id={reporting} onClose={() => setReporting(undefined)} />
      )}
    </>
  );
}
