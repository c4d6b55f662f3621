import { getNotifications } from '@pickup/core/api/notifications';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { usePages } from '@/lib/api/hooks';

export function Bell(): ReactElement {
  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      count={usePages(getNotifications, {}).first?.unread}
      onPress={() => router.push('/notifications')}
    />
  );
}
