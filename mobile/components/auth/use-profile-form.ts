import { type Me, type Player, saveProfile } from '@pickup/core/api/players';
import { useState } from 'react';
import { useWrite } from '@/lib/api/hooks';
import { useFormErrors } from '@/lib/use-form-errors';

export type ProfileDraft = Pick<Player, 'city' | 'cityId' | 'position' | 'photoUrl'> & {
  handle: string;
  displayName: string;
  inviteCode?: string;
};

export interface ProfileForm {
  draft: ProfileDraft;
  change(changes: Partial<ProfileDraft>): void;
  errorOf(field: keyof ProfileDraft): string | undefined;
  submit(): void;
  saving: boolean;
}

interface Options {
  draft: ProfileDraft;
  onChange(changes: Partial<ProfileDraft>): void;
  onSaved(me: Me): unknown;
}

const FIELDS = ['handle', 'displayName', 'cityId', 'position', 'inviteCode'];

/** The form behind both Profile Setup and Edit profile. */
export function useProfileForm({ draft, onChange, onSaved }: Options): ProfileForm {
  const errors = useFormErrors(FIELDS);
  const [submitted, setSubmitted] = useState(draft);
  const save = useWrite(saveProfile, { onSuccess: onSaved, onError: errors.show });
  return {
    draft,
    change: onChange,
    // An error is about what was submitted, so it goes once the field has been changed.
    errorOf: (field) => (draft[field] === submitted[field] ? errors.of(field) : undefined),
    submit() {
      setSubmitted(draft);
      const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
      const inviteCode = draft.inviteCode?.trim() || undefined;
      const body = errors.validate(saveProfile.body, { ...draft, inviteCode, timeZone });
      if (body) save.mutate({ body });
    },
    saving: save.isPending,
  };
}
