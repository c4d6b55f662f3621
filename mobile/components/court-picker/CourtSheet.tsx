import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { CourtPicker, type CourtPickerProps } from './CourtPicker';

interface Props extends CourtPickerProps {
  title?: string;
  onClose(): void;
}

/** Render it only while it is open. The caller closes it after a pick. */
export function CourtSheet({ title = 'Choose a court', onClose, ...picker }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} tall>
      <CourtPicker {...picker} />
    </Sheet>
  );
}
