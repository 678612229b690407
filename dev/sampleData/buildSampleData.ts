import type { RecordChange } from '@Stores/recordChanges';

import { buildSampleFood } from './buildSampleFood';
import { buildSampleSchedule } from './buildSampleSchedule';
import { buildSampleWorkouts } from './buildSampleWorkouts';
import type { SampleOptions } from './sampleOptions';

export function buildSampleData(options: SampleOptions): RecordChange[] {
  return [
    ...buildSampleSchedule(options),
    ...buildSampleFood(options),
    ...buildSampleWorkouts(options),
  ];
}
