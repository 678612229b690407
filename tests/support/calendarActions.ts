import { createFormatters } from '@Utils/formatters';

import { TEST_LOCALE } from './createTestServices';
import { longPressControl, pressControl } from './userActions';

const { formatDate } = createFormatters(TEST_LOCALE);

/** Matches the accessible name of a day cell, whatever is on that day. */
export function getDayName(date: string) {
  return new RegExp(`^${formatDate(date, 'long')}(\\.|$)`);
}

export async function selectDates(firstDate: string, ...otherDates: string[]) {
  await longPressControl(getDayName(firstDate));
  for (const date of otherDates) await pressControl(getDayName(date));
}
