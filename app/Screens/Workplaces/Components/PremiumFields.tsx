import { AmountField } from '@Components/Fields/AmountField';
import { PREMIUM_LABELS } from '@Domain/Pay/hourlyPay';
import { premiumSchema } from '@Domain/Schedule/workplace';

import type { WorkplaceForm } from '../hooks/useWorkplaceForm';

export function PremiumFields({ control }: Pick<WorkplaceForm, 'control'>): React.ReactNode {
  return premiumSchema.shape.appliesTo.options.map((appliesTo, index) => (
    <AmountField
      key={appliesTo}
      control={control}
      valueName={`premiums.${index}.value`}
      typeName={`premiums.${index}.type`}
      label={PREMIUM_LABELS[appliesTo]}
      fixedLabel="Per hour"
      placeholder="None"
    />
  ));
}
