import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useWorkplaces } from '@Hooks/useWorkplaces';

import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Field } from './Field';

interface WorkplaceFieldProps {
  value: string;
  onChange(workplaceId: string): void;
  error?: string;
}

/** Chooses a workplace, or creates one on a screen above the form and then selects it. */
export function WorkplaceField({ value, onChange, error }: WorkplaceFieldProps): React.ReactNode {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const workplaces = useWorkplaces().filter(({ id, archived }) => !archived || id === value);
  const [pendingId, setPendingId] = useState<string>();
  const createdId = workplaces.find(({ id }) => id === pendingId)?.id;

  const selectWorkplace = useEffectEvent(onChange);
  useEffect(() => {
    if (createdId !== undefined) selectWorkplace(createdId);
  }, [createdId]);

  const createWorkplace = (): void => {
    const workplaceId = generateId();
    setPendingId(workplaceId);
    navigation.navigate('WorkplaceEditor', { workplaceId });
  };

  return (
    <Field label="Workplace" error={error}>
      <Row isWrapping>
        {workplaces.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            color={color}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip icon="add" label="New workplace" onPress={createWorkplace} />
      </Row>
    </Field>
  );
}
