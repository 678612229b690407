import { getDayName } from './calendarActions';
import { openTab, pickValue, pressControl } from './userActions';

export async function addShift(date: string, start: string, end: string) {
  await openTab('Calendar');
  await pressControl(getDayName(date));
  await pressControl('Add');
  await pressControl('Shift');
  await pickValue('Start', start);
  await pickValue('End', end);
  await pressControl('Save shift');
}

export async function openConflictReview() {
  await openTab('Workouts');
  await pressControl('Review');
}
