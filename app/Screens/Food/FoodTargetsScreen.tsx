import { useWatch } from 'react-hook-form';

import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { FormNumberField } from '@Components/Fields/FormFields';
import { Screen } from '@Components/Screen';
import { calculateMacroKcal } from '@Domain/Food/nutrients';
import {
  createTargetsFormSchema,
  macroTargetFields,
  toTargetsFormValues,
} from '@Domain/Food/targetsForm';
import { VOLUME_UNITS } from '@Domain/Food/water';
import { useEditorScreen } from '@Hooks/useEditorScreen';
import { useFoodFormatters } from '@Hooks/useFoodFormatters';
import { useFoodTargets } from '@Hooks/useFoodTargets';
import { usePreferences } from '@Hooks/usePreferences';
import { useZodForm } from '@Hooks/useZodForm';
import { foodTargetsCollection } from '@Services/Storage/collections/foodCollections';
import { buildSaves } from '@Stores/recordChanges';

import { NutrientFields } from './Components/NutrientFields';

export function FoodTargetsScreen(): React.ReactNode {
  const { volumeUnit } = usePreferences();
  const { formatKcal } = useFoodFormatters();
  const { control, formState, handleSubmit } = useZodForm(
    createTargetsFormSchema(volumeUnit),
    toTargetsFormValues(useFoodTargets(), volumeUnit),
  );
  const { commitAndClose } = useEditorScreen(formState.isDirty);
  const macroGrams = macroTargetFields.safeParse(useWatch({ control })).data;

  const saveTargets = handleSubmit((targets) =>
    commitAndClose(buildSaves(foodTargetsCollection, [targets]), 'Targets saved'),
  );

  return (
    <Screen title="Daily targets" footer={<Button label="Save targets" onPress={saveTargets} />}>
      <NutrientFields control={control} />
      <Caption>
        {macroGrams
          ? `These macros add up to about ${formatKcal(calculateMacroKcal(macroGrams))}.`
          : 'Enter all three macros to see their calories.'}
      </Caption>
      <FormNumberField
        control={control}
        name="water"
        label="Water"
        suffix={VOLUME_UNITS[volumeUnit].label}
        hint="Switch between ml and fl oz in More."
      />
      <Banner message="The starting targets are general figures, not medical advice. A doctor or dietitian can tell you what suits you." />
    </Screen>
  );
}
