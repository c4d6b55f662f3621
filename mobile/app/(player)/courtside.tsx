import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Courtside } from '@/components/courtside/Courtside';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { savedDay } from '@/lib/courtside/store';
import { type DayLink, useNewDay } from '@/lib/courtside/use-new-day';

export default function CourtsideScreen(): ReactElement {
  const day = savedDay.useValue();
  const fresh = useNewDay(useLocalSearchParams<DayLink>());
  if (day !== undefined && fresh) return <Courtside day={day} fresh={fresh} />;
  return (
    <Screen title="Courtside">
      <Loading />
    </Screen>
  );
}
