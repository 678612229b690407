import { useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { FormTextField } from '@Components/Fields/FormFields';
import { useAccount } from '@Hooks/useAccount';

interface DisplayNameFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

/** Shown only if the account had no display name when the form opened. */
export function DisplayNameField<Values extends FieldValues>(
  props: DisplayNameFieldProps<Values>,
): React.ReactNode {
  const { account } = useAccount();
  const [hadDisplayName] = useState(Boolean(account?.displayName));
  if (hadDisplayName) return null;

  return (
    <FormTextField
      {...props}
      label="Your name"
      hint="People in your challenges see this name, never your email."
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
