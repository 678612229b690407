import { useState } from 'react';

import { Chip } from '@Components/Chip';
import { buildChoices, ChoiceField } from '@Components/Fields/ChoiceField';
import { Field } from '@Components/Fields/Field';
import { Row } from '@Components/Layout';
import { Section } from '@Components/Section';
import { useApiAction } from '@Hooks/useApiAction';
import { useTierSummary } from '@Hooks/useTierSummary';
import { joinDetails } from '@Utils/text';

import type { FakeBillingService, ScriptedTier } from '../fakes/FakeBillingService';

const TIER_CHOICES = buildChoices({
  free: 'Free',
  trial: 'Trial',
  member: 'Member',
  lapsed: 'Lapsed',
});
const RESULT_CHOICES = buildChoices({
  purchased: 'Succeeds',
  declined: 'Declined',
  canceled: 'Canceled',
  unavailable: 'Unavailable',
});

export function BillingSection({ billing }: { billing: FakeBillingService }): React.ReactNode {
  const plan = useTierSummary();
  const [purchaseResult, setPurchaseResult] = useState(billing.purchaseResult);
  const tierChange = useApiAction((tier: ScriptedTier) => billing.setTier(tier));

  return (
    <Section title="Billing">
      <Field label="Set the tier" hint={joinDetails(plan.name, plan.detail)}>
        <Row isWrapping>
          {TIER_CHOICES.map(({ value, label }) => (
            <Chip key={value} label={label} onPress={() => tierChange.mutate(value)} />
          ))}
        </Row>
      </Field>
      <ChoiceField
        label="Next purchase"
        choices={RESULT_CHOICES}
        value={purchaseResult}
        onChange={(result) => {
          billing.setPurchaseResult(result);
          setPurchaseResult(result);
        }}
      />
    </Section>
  );
}
