import { DELETION_TERMS, getSettings } from '@pickup/core/api/account';
import type { ReactElement } from 'react';
import { DeleteForm } from '@/components/settings/DeleteForm';
import { DownloadRow } from '@/components/settings/DownloadRow';
import { Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useRead } from '@/lib/api/hooks';

export default function DeleteAccountScreen(): ReactElement {
  return (
    <Screen title="Delete your account">
      {DELETION_TERMS.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
      <DownloadRow />
      <Loaded query={useRead(getSettings, {})}>
        {({ hasPassword }) => <DeleteForm hasPassword={hasPassword} />}
      </Loaded>
    </Screen>
  );
}
