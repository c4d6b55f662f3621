import type { Me } from '@pickup/core/api/players';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BigRep, Streak } from '@/components/player/CardFigures';
import { CourtPanel } from '@/components/player/CourtPanel';
import { TierMeter } from '@/components/player/Meters';
import { RimAvatar } from '@/components/player/RimAvatar';
import { Stat } from '@/components/ui/Figures';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRoom } from '@/components/ui/use-room';

export function RepCard({ me }: { me: Me }): ReactElement {
  const { isShort } = useRoom();
  return (
    <CourtPanel lines="full" testID="rep-card" onPress={() => router.navigate('/profile')}>
      <Inline>
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={1}>
            {me.displayName}
          </Text>
          <BigRep rep={me.rep} testID="home-rep" />
        </Column>
        <RimAvatar player={me} size={56} />
      </Inline>
      <TierMeter rep={me.rep} />
      {/* A game that waits for an answer needs this room on a short screen. */}
      {!isShort && (
        <Inline gap="none">
          <Stat label="Record" value={`${me.wins}–${me.losses}`} />
          <Stat label="Level" value={me.level} />
          <Streak days={me.streakDays} />
        </Inline>
      )}
    </CourtPanel>
  );
}
