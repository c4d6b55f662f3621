import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { GUTTER } from '@/lib/theme';

/** Home's one list, with the hub as its header. */
export function Feed({ header }: { header: ReactNode }): ReactElement {
  return (
    <ScrollView>
      <Column gap="lg" style={{ paddingHorizontal: GUTTER }}>
        {header}
      </Column>
    </ScrollView>
  );
}
