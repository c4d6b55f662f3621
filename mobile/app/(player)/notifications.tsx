import { getNotifications } from '@pickup/core/api/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { usePages } from '@/lib/api/hooks';
import { useMarkRead } from '@/lib/notifications/use-mark-read';

export default function NotificationsScreen(): ReactElement {
  const notifications = usePages(getNotifications, {});
  const isNew = useMarkRead(notifications.items);
  return (
    <Screen title="Notifications" scroll={false}>
      <PagedList
        pages={notifications}
        keyOf={({ id }) => id}
        renderItem={(item) => <NotificationRow item={item} isNew={isNew(item)} />}
        empty={
          <Empty
            title="Nothing yet"
            hint="Friend requests, games to confirm, challenges and comments arrive here."
          >
            <Button
              label="Find friends"
              kind="secondary"
              small
              onPress={() => router.navigate('/friends')}
            />
          </Empty>
        }
      />
    </Screen>
  );
}
