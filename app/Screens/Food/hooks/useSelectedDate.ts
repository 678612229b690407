import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef } from 'react';

import type { TabParams } from '@Types/routes';
import type { IsoDate } from '@Utils/dates';

export type FoodTabProps = BottomTabScreenProps<TabParams, 'Food'>;

/** Returns the tab's `date` parameter, else `foodDate`. A new `foodDate` clears the parameter. */
export function useSelectedDate({ route, navigation }: FoodTabProps, foodDate: IsoDate): IsoDate {
  const previousFoodDateRef = useRef(foodDate);

  useEffect(() => {
    if (previousFoodDateRef.current !== foodDate) navigation.setParams({ date: undefined });
    previousFoodDateRef.current = foodDate;
  }, [foodDate, navigation]);

  return route.params?.date ?? foodDate;
}
