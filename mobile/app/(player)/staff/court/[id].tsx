import { getCourtReview } from '@pickup/core/api/court-review';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CourtReview } from '@/components/courts/review/CourtReview';
import { Screen } from '@/components/ui/Screen';
import { isShowable, Missing } from '@/components/ui/States';
import { useRead } from '@/lib/api/hooks';

export default function ReviewCourtScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getCourtReview, { params: { id } });
  if (query.data && isShowable(query)) return <CourtReview {...query.data} />;
  return (
    <Screen title="Review court">
      <Missing query={query} />
    </Screen>
  );
}
