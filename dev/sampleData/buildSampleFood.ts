import type { RecordChange } from '@Stores/recordChanges';

import type { SampleOptions } from './sampleOptions';

export function buildSampleFood(_options: SampleOptions): RecordChange[] {
  return [];
}
