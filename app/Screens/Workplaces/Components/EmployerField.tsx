import { useState } from 'react';

import { FormChoiceField } from '@Components/Fields/FormFields';
import { useServices } from '@Contexts/ServicesContext';
import type { Workplace } from '@Domain/Schedule/workplace';
import { useEmployers } from '@Hooks/useEmployers';

import type { WorkplaceForm } from '../hooks/useWorkplaceForm';

interface EmployerFieldProps extends Pick<WorkplaceForm, 'control'> {
  workplace: Workplace;
}

export function EmployerField({ control, workplace }: EmployerFieldProps): React.ReactNode {
  const { generateId } = useServices();
  const [newPaySettingsId] = useState(generateId);
  const sharedChoices = useEmployers().flatMap(({ paySettings, workplaces }) => {
    const otherWorkplace = workplaces.find(({ id }) => id !== workplace.id);
    return otherWorkplace ? { value: paySettings.id, label: `Same as ${otherWorkplace.name}` } : [];
  });
  if (sharedChoices.length === 0) return null;

  const hasOwnEmployer =
    workplace.paySettingsId !== '' &&
    sharedChoices.every(({ value }) => value !== workplace.paySettingsId);
  const separateChoice = {
    value: hasOwnEmployer ? workplace.paySettingsId : newPaySettingsId,
    label: 'A different employer',
  };

  return (
    <FormChoiceField
      control={control}
      name="paySettingsId"
      label="Is it the same employer?"
      hint="Workplaces with the same employer share overtime, pay periods and deductions."
      choices={[...sharedChoices, separateChoice]}
    />
  );
}
