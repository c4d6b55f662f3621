import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MyQr, NewestRequest } from '@/components/friends/MyQr';
import { Scanner } from '@/components/friends/Scanner';
import { IconButton } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Choice';
import { Screen } from '@/components/ui/Screen';

const MODES = [
  { value: 'mine', label: 'My QR' },
  { value: 'scan', label: 'Scan' },
] as const;

export default function QrScreen(): ReactElement {
  const scanning = useLocalSearchParams<{ mode?: string }>().mode === 'scan';
  return (
    <Screen
      title={scanning ? 'Scan a code' : 'My QR'}
      actions={
        <IconButton
          icon="share-outline"
          label="Invite by link"
          onPress={() => router.push('/invite')}
        />
      }
      footer={
        <>
          {!scanning && <NewestRequest />}
          <Segmented
            label="QR"
            options={MODES}
            value={scanning ? 'scan' : 'mine'}
            onChange={(mode) => router.setParams({ mode })}
          />
        </>
      }
    >
      {scanning ? <Scanner /> : <MyQr />}
    </Screen>
  );
}
