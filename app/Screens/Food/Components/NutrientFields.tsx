import type { Control, FieldPath } from 'react-hook-form';

import { FieldRow } from '@Components/Fields/FieldRow';
import { FormNumberField } from '@Components/Fields/FormFields';
import type { NutrientValues } from '@Domain/Food/foodFields';
import { MACRO_LABELS, MACROS } from '@Domain/Food/nutrients';

interface NutrientFieldsProps<Values extends NutrientValues> {
  control: Control<Values, unknown, unknown>;
  autoFocus?: boolean;
}

export function NutrientFields<Values extends NutrientValues>({
  control,
  autoFocus,
}: NutrientFieldsProps<Values>): React.ReactNode {
  return (
    <>
      <FormNumberField
        control={control}
        name={'kcal' as FieldPath<Values>}
        label="Calories"
        suffix="kcal"
        autoFocus={autoFocus}
      />
      <FieldRow>
        {MACROS.map((macro) => (
          <FormNumberField
            key={macro}
            control={control}
            name={macro as FieldPath<Values>}
            label={MACRO_LABELS[macro]}
            placeholder="0"
            suffix="g"
          />
        ))}
      </FieldRow>
    </>
  );
}
