import { getSettings } from '@pickup/core/api/account';
import type { ReactElement } from 'react';
import { NotificationSwitches } from '@/components/settings/Switches';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { useRead } from '@/lib/api/hooks';

export default function NotificationSettingsScreen(): ReactElement {
  return (
    <Screen title="Notify me about">
      <Column gap="sm">
        <Loaded query={useRead(getSettings, {})}>
          {(settings) => <NotificationSwitches settings={settings} />}
        </Loaded>
      </Column>
    </Screen>
  );
}
