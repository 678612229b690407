import { useState } from 'react';

import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { FieldRow } from '@Components/Fields/FieldRow';
import { FormNumberField, FormTextField } from '@Components/Fields/FormFields';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useServices } from '@Contexts/ServicesContext';
import { customFoodFormSchema, toCustomFoodValues } from '@Domain/Food/customFoodForm';
import { useEditorScreen } from '@Hooks/useEditorScreen';
import { useRecords } from '@Hooks/useRecords';
import { useZodForm } from '@Hooks/useZodForm';
import { customFoodCollection } from '@Services/Storage/collections/foodCollections';
import { buildDeletes, buildSaves } from '@Stores/recordChanges';
import type { ScreenProps } from '@Types/routes';

import { NutrientFields } from './Components/NutrientFields';

export function CustomFoodEditorScreen({
  route: { params },
}: ScreenProps<'CustomFoodEditor'>): React.ReactNode {
  const { generateId } = useServices();
  const isNew = params.foodId === undefined;
  const [id] = useState(() => params.foodId ?? generateId());
  const editedFood = useRecords(customFoodCollection).getById(id);
  const { control, formState, handleSubmit } = useZodForm(
    customFoodFormSchema,
    toCustomFoodValues(editedFood, params.initialName),
  );
  const { commitAndClose } = useEditorScreen(formState.isDirty);

  const saveFood = handleSubmit((food) =>
    commitAndClose(buildSaves(customFoodCollection, [{ ...food, id }]), 'Saved to My foods'),
  );
  const deleteFood = (): void =>
    commitAndClose(buildDeletes(customFoodCollection, [{ id }]), 'Food deleted');

  return (
    <Screen
      title={isNew ? 'New food' : 'Edit food'}
      headerActions={
        !isNew && <IconButton icon="trash-outline" label="Delete food" onPress={deleteFood} />
      }
      footer={<Button label="Save food" onPress={saveFood} />}
    >
      <FormTextField control={control} name="name" label="Name" placeholder="Protein bar" />
      <FormTextField control={control} name="brand" label="Brand" placeholder="Optional" />
      <Section title="One serving">
        <FieldRow>
          <FormTextField
            control={control}
            name="servingLabel"
            label="Serving name"
            placeholder="Optional"
            hint="Like “1 bar” or “1 cup”"
            autoCapitalize="none"
          />
          <FormNumberField control={control} name="grams" label="Weight" suffix="g" />
        </FieldRow>
      </Section>
      <NutrientFields control={control} />
      {!isNew && <Caption>Changes here don’t affect what you’ve already logged.</Caption>}
    </Screen>
  );
}
