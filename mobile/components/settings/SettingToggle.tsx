import { changeSettings, getSettings, type SettingsChange } from '@pickup/core/api/account';
import { type ReactElement, useState } from 'react';
import { Toggle } from '@/components/ui/Choice';
import { keyOf, queryClient } from '@/lib/api/cache';
import { useWrite } from '@/lib/api/hooks';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  changeTo(value: boolean): SettingsChange;
}

/** Moves at once, and moves back, with a message, if the server did not take the change. */
export function SettingToggle({ value, changeTo, ...words }: Props): ReactElement {
  const [wanted, setWanted] = useState(value);
  const save = useWrite(changeSettings, {
    onSuccess: (settings) => queryClient.setQueryData(keyOf(getSettings, {}), settings),
  });
  return (
    <Toggle
      {...words}
      value={save.isPending ? wanted : value}
      onChange={(next) => {
        setWanted(next);
        save.mutate({ body: changeTo(next) });
      }}
    />
  );
}
