import { Button } from '@Components/Button';
import { EffectiveDateFields } from '@Components/Fields/EffectiveDateFields';
import { FormNumberField, FormTextField } from '@Components/Fields/FormFields';
import { ListRow } from '@Components/ListRow';
import { Screen } from '@Components/Screen';
import type { ScreenProps } from '@Types/routes';

import { ColorField } from './Components/ColorField';
import { EmployerField } from './Components/EmployerField';
import { PremiumFields } from './Components/PremiumFields';
import { RateHistory } from './Components/RateHistory';
import { useWorkplaceForm } from './hooks/useWorkplaceForm';

export function WorkplaceEditorScreen({ route }: ScreenProps<'WorkplaceEditor'>): React.ReactNode {
  const {
    form,
    workplace,
    isNew,
    isInUse,
    needsEffectiveDate,
    saveWorkplace,
    toggleArchived,
    deleteWorkplace,
  } = useWorkplaceForm(route.params.workplaceId);
  const { control } = form;

  return (
    <Screen
      title={isNew ? 'New workplace' : 'Edit workplace'}
      footer={<Button label="Save workplace" onPress={saveWorkplace} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Ward 4, Depot, Station 12"
        autoCapitalize="words"
        autoFocus={isNew}
      />
      <ColorField control={control} />
      <EmployerField control={control} workplace={workplace} />
      <FormNumberField control={control} name="rate" label="Hourly rate" placeholder="Optional" />
      {needsEffectiveDate && <EffectiveDateFields control={control} />}
      <PremiumFields control={control} />
      <RateHistory workplace={workplace} />
      {(isInUse || workplace.archived) && (
        <ListRow
          icon="archive-outline"
          title={workplace.archived ? 'Restore workplace' : 'Archive workplace'}
          subtitle="An archived workplace keeps its shifts and pay, but isn't offered for new shifts."
          onPress={toggleArchived}
        />
      )}
      {!isNew && !isInUse && (
        <Button variant="danger" label="Delete workplace" onPress={deleteWorkplace} />
      )}
    </Screen>
  );
}
