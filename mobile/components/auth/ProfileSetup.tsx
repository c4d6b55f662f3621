import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { savedValue } from '@/lib/saved-value';
import type { Session } from '@/lib/session';
import { adoptToken, signOut } from '@/lib/sign-in';
import { showError } from '@/lib/toast';
import { ProfileFields } from './ProfileFields';
import { type ProfileDraft, useProfileForm } from './use-profile-form';

const BLANK: ProfileDraft = {
  handle: '',
  displayName: '',
  city: null,
  cityId: null,
  position: null,
  photoUrl: null,
};

/** What has been typed so far, kept across a restart. */
const typed = savedValue<Partial<ProfileDraft>>('profile-setup', {});

export function ProfileSetup({ session }: { session: Session }): ReactElement {
  const form = useProfileForm({
    draft: { ...BLANK, ...typed.useValue() },
    onChange: (changes) => void typed.update((now) => ({ ...now, ...changes })).catch(showError),
    onSaved: () => adoptToken(session.token),
  });
  return (
    <Screen
      root
      title="Set up your card"
      actions={
        <IconButton
          icon="log-out-outline"
          tone="muted"
          label="Sign out"
          onPress={() => signOut().catch(showError)}
        />
      }
      footer={<Button label="Start playing" busy={form.saving} onPress={form.submit} />}
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
