import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field } from '@Components/Fields/Field';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';
import { Touchable } from '@Components/Touchable';
import { WORKPLACE_COLORS } from '@Constants/ItemColors';
import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/Theme';

import type { WorkplaceForm } from '../hooks/useWorkplaceForm';

export function ColorField({ control }: Pick<WorkplaceForm, 'control'>): React.ReactNode {
  const { field } = useController({ control, name: 'color' });

  return (
    <Field label="Color">
      <Row isWrapping role="radiogroup" aria-label="Color">
        {WORKPLACE_COLORS.map(({ name, value }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
            style={[styles.swatch, { backgroundColor: value }]}
          >
            {value === field.value && <Icon name="checkmark" color="onSolid" />}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexBasis: '22%',
    flexGrow: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.medium,
  },
});
