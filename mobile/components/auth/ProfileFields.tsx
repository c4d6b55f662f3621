import { type ReactElement, useState } from 'react';
import { CitySheet } from '@/components/places/CitySheet';
import { Segmented } from '@/components/ui/Choice';
import { Field, Labelled } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { HandleField } from './HandleField';
import type { ProfileForm } from './use-profile-form';

const POSITIONS = [
  { value: 'guard', label: 'Guard' },
  { value: 'forward', label: 'Forward' },
  { value: 'center', label: 'Center' },
] as const;

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { draft, change, errorOf } = form;
  const [pickingCity, setPickingCity] = useState(false);
  return (
    <>
      <HandleField
        value={draft.handle}
        error={errorOf('handle')}
        onChange={(handle) => change({ handle })}
      />
      <Field
        label="Display name"
        value={draft.displayName}
        onChangeText={(displayName) => change({ displayName })}
        error={errorOf('displayName')}
        placeholder="What they call you on court"
        autoCapitalize="words"
        autoComplete="name"
      />
      <Labelled label="Home city" hint="This is your city ladder." error={errorOf('cityId')}>
        <Row
          testID="home-city"
          title={draft.city ?? 'Choose your city'}
          leading={<Icon name="location-outline" tone="accent" />}
          onPress={() => setPickingCity(true)}
        />
      </Labelled>
      <Labelled label="Position" error={errorOf('position')}>
        <Segmented
          label="Position"
          options={POSITIONS}
          value={draft.position ?? undefined}
          onChange={(position) => change({ position })}
        />
      </Labelled>
      {pickingCity && (
        <CitySheet
          title="Home city"
          onClose={() => setPickingCity(false)}
          onPick={({ id, name }) => {
            change({ cityId: id, city: name });
            setPickingCity(false);
          }}
        />
      )}
    </>
  );
}
