import type { Me } from '@pickup/core/api/players';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CourtPanel } from '@/components/player/CourtPanel';
import { Foil } from '@/components/player/Foil';
import { TierMeter } from '@/components/player/Meters';
import { RimAvatar } from '@/components/player/RimAvatar';
import { Stat } from '@/components/ui/Figures';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function RepCard({ me }: { me: Me }): ReactElement {
  return (
    <CourtPanel lines="full" testID="rep-card" onPress={() => router.navigate('/profile')}>
      <Inline>
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={1}>
            {me.displayName}
          </Text>
          <Inline align="baseline">
            <Foil testID="home-rep">{me.rep}</Foil>
            <Text variant="label" tone="highlight">
              REP
            </Text>
          </Inline>
        </Column>
        <RimAvatar player={me} size={56} />
      </Inline>
      <TierMeter rep={me.rep} />
      <Inline gap="none">
        <Stat label="Record" value={`${me.wins}–${me.losses}`} />
        <Stat label="Level" value={me.level} />
        <Stat
          label="Day streak"
          value={me.streakDays}
          tone={me.streakDays > 0 ? 'highlight' : 'text'}
        />
      </Inline>
    </CourtPanel>
  );
}
