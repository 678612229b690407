import type { RecordChange } from '@Stores/recordChanges';

import type { SampleOptions } from './sampleOptions';

export function buildSampleWorkouts(_options: SampleOptions): RecordChange[] {
  return [];
}
