import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { QueuedCard } from '@/components/log/QueuedCard';
import { SyncStatus } from '@/components/log/SyncStatus';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Empty, Loading } from '@/components/ui/States';
import { useConnection } from '@/lib/connection';
import { sendNow } from '@/lib/queue/actions';
import { needsAnswer, useIsQueueLoaded, useQueue } from '@/lib/queue/store';
import { useSync } from '@/lib/queue/sync';
import { showError } from '@/lib/toast';

export default function QueueScreen(): ReactElement {
  const queue = useQueue();
  const isLoaded = useIsQueueLoaded();
  const sending = useSync((state) => state.sending);
  const hasNetwork = useConnection((state) => state.hasNetwork);
  const waiting = queue.filter((game) => !needsAnswer(game));
  return (
    <Screen
      title="Unsent games"
      footer={
        waiting.length > 0 &&
        hasNetwork && (
          <Button label="Send now" busy={sending} onPress={() => void sendNow().catch(showError)} />
        )
      }
    >
      {!isLoaded && <Loading />}
      {isLoaded && queue.length === 0 && (
        <Empty title="Every game is synced" hint="Games logged with no signal wait here.">
          <Button label="Log Game" kind="secondary" small onPress={() => router.replace('/log')} />
        </Empty>
      )}
      {waiting.length > 0 && <SyncStatus />}
      {[...queue.filter(needsAnswer), ...waiting].map((game) => (
        <QueuedCard key={game.input.id} game={game} />
      ))}
    </Screen>
  );
}
