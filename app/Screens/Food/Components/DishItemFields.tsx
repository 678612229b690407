import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@Components/Button';
import { Field } from '@Components/Fields/Field';
import { TextField } from '@Components/Fields/TextField';
import { IconButton } from '@Components/IconButton';
import { Column, Row } from '@Components/Layout';
import { Section } from '@Components/Section';
import type { DishFormValues } from '@Domain/Food/dishForm';
import { parsePortionValues, type PortionValues } from '@Domain/Food/portionField';
import { useFoodFormatters } from '@Hooks/useFoodFormatters';

import { bindPortionControls } from '../portionControls';
import { ChoiceChip } from './ChoiceChip';

interface DishItemFieldsProps {
  control: Control<DishFormValues, unknown, unknown>;
  onAdd(): void;
}

/** The foods of a recipe or meal, each with its amount and unit. */
export function DishItemFields({ control, onAdd }: DishItemFieldsProps): React.ReactNode {
  const { formatKcal } = useFoodFormatters();
  const { field, formState } = useController({ control, name: 'items' });
  const { value: items, onChange } = field;
  const errors = formState.errors.items;

  const renderItem = (item: PortionValues, index: number): React.ReactNode => {
    const { name } = item.portion;
    const { portion } = parsePortionValues(item);
    const { amountProps, unitProps } = bindPortionControls(item, (changedItem) =>
      onChange(items.map((other) => (other === item ? changedItem : other))),
    );
    return (
      <TextField
        key={index}
        {...amountProps}
        label={name}
        hint={portion && formatKcal(portion.nutrients.kcal)}
        error={errors?.[index]?.message}
        trailing={
          <Row gap="xs">
            {unitProps && (
              <View style={styles.unit}>
                <ChoiceChip {...unitProps} label="Unit" />
              </View>
            )}
            <IconButton
              icon="close"
              color="secondaryText"
              label={`Remove ${name}`}
              onPress={() => onChange(items.filter((other) => other !== item))}
            />
          </Row>
        }
      />
    );
  };

  return (
    <Section title="Foods">
      <Column gap="lg">
        {items.map(renderItem)}
        <Field label="Foods" isLabelHidden error={errors?.message}>
          <Button variant="secondary" icon="add" label="Add a food" onPress={onAdd} />
        </Field>
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ unit: { maxWidth: 180 } });
