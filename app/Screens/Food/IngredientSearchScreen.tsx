import { Screen } from '@Components/Screen';
import type { FoodOption } from '@Domain/Food/foodOptions';
import type { ScreenProps } from '@Types/routes';

import { FoodPicker } from './Components/FoodPicker';
import { OptionRow } from './Components/OptionRow';

const OPTION_FILTERS = {
  meal: ({ kind }: FoodOption) => kind !== 'meal',
  // A recipe's serving size needs the weight of every item.
  recipe: ({ kind, portion }: FoodOption) => kind === 'food' && portion.grams !== undefined,
};

export function IngredientSearchScreen({
  route: { params },
  navigation,
}: ScreenProps<'IngredientSearch'>): React.ReactNode {
  const { kind } = params;
  const chooseOption = (optionId: string): void =>
    navigation.popTo('DishEditor', { kind, addedItem: { optionId } }, { merge: true });

  return (
    <Screen title={`Add to ${kind}`} isScrollable={false}>
      <FoodPicker
        isOptionAllowed={OPTION_FILTERS[kind]}
        renderOption={(option) => (
          <OptionRow option={option} onPress={() => chooseOption(option.id)} />
        )}
      />
    </Screen>
  );
}
