import { type Control, type FieldPath, useWatch } from 'react-hook-form';

import type { EffectiveDateValues } from '@Domain/Pay/payFields';

import { buildChoices } from './ChoiceField';
import { FormChoiceField, FormDateTimeField } from './FormFields';

const SCOPE_CHOICES = buildChoices({ fromDate: 'From a date', always: 'All shifts, past too' });

/** Asks from which date edited pay terms apply. */
export function EffectiveDateFields<Values extends EffectiveDateValues>({
  control,
}: {
  control: Control<Values, unknown, unknown>;
}): React.ReactNode {
  const scopeName = 'effectiveScope' as FieldPath<Values>;
  const isDated = useWatch({ control, name: scopeName }) === 'fromDate';

  return (
    <>
      <FormChoiceField
        control={control}
        name={scopeName}
        label="When does the new pay apply?"
        choices={SCOPE_CHOICES}
      />
      {isDated && (
        <FormDateTimeField
          control={control}
          name={'effectiveDate' as FieldPath<Values>}
          mode="date"
          label="New pay starts"
          hint="Earlier shifts keep their pay."
        />
      )}
    </>
  );
}
