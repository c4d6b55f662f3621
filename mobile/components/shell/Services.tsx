import { reportTimeZone } from '@pickup/core/api/players';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, Modal } from 'react-native';
import { PendingFriendLinks } from '@/components/friends/PendingFriendLinks';
import { WatchBridge } from '@/components/live/WatchBridge';
import { QueueSync } from '@/components/log/QueueSync';
import { PromotionMoment } from '@/components/player/PromotionMoment';
import { UsageCounter } from '@/components/settings/UsageCounter';
import { Sheet } from '@/components/ui/Sheet';
import { call } from '@/lib/api/client';
import { useWhenConnected } from '@/lib/connection';
import { useRealtime } from '@/lib/realtime';
import { reportUnexpected } from '@/lib/toast';

/** A module runs when it is first named. For these, that would be inside a tap. */
function loadAhead(): unknown[] {
  return [Sheet, Modal, ActivityIndicator];
}

/** What runs for as long as a player is signed in, whichever screen is open. */
export function Services(): ReactElement {
  useRealtime();
  useEffect(() => void loadAhead(), []);
  useWhenConnected(() => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    call(reportTimeZone, { body: { timeZone } }).catch(reportUnexpected);
  });
  return (
    <>
      <QueueSync />
      <PendingFriendLinks />
      <WatchBridge />
      <UsageCounter />
      <PromotionMoment />
    </>
  );
}
