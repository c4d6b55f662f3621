import { type ComponentProps, type ReactElement, useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';

type FieldProps = ComponentProps<typeof Field>;

export function EmailField(props: Omit<FieldProps, 'label'>): ReactElement {
  return (
    <Field
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` lets a password manager offer to make one. */
export function PasswordField({ isNew, ...props }: FieldProps & { isNew?: boolean }): ReactElement {
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      placeholder={isNew ? 'At least 8 characters' : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={shown ? 'Hide what I type' : 'Show what I type'}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
