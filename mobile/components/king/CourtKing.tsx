import type { Court } from '@pickup/core/api/courts';

export function CourtKing(_props: { court: Court }): null {
  return null;
}
