import { getRun } from '@pickup/core/api/runs';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RunActions } from '@/components/runs/RunActions';
import { RunDetail } from '@/components/runs/RunDetail';
import { Screen } from '@/components/ui/Screen';
import { isShowable, Loaded } from '@/components/ui/States';
import { useRead } from '@/lib/api/hooks';

export default function RunScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getRun, { params: { id } });
  const run = isShowable(query) ? query.data : undefined;
  return (
    <Screen title="Run" footer={run && run.closedAt === null && <RunActions run={run} />}>
      <Loaded query={query}>{(loaded) => <RunDetail run={loaded} />}</Loaded>
    </Screen>
  );
}
