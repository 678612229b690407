import {
  AuthorizationRequestStatus,
  ComparisonPredicateOperator,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { HEALTH_METRICS } from '@Domain/Challenges/metrics';

import type { HealthService } from './HealthService';

const HEALTH_APP_URL = 'x-apple-health://';
const QUANTITY_TYPES = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  activeKcal: { identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
} as const;
const PERMISSIONS = { toRead: Object.values(QUANTITY_TYPES).map(({ identifier }) => identifier) };
const NOT_MANUALLY_ENTERED = {
  withMetadataKey: 'HKWasUserEntered',
  operatorType: ComparisonPredicateOperator.notEqualTo,
  value: true,
};

export const healthKitService: HealthService = {
  storeName: 'Apple Health',

  async getAccess() {
    if (!isHealthDataAvailable()) return { availability: 'unsupported', grantedMetrics: [] };
    const status = await getRequestStatusForAuthorization(PERMISSIONS);
    const hasAnswered = status === AuthorizationRequestStatus.unnecessary;
    return { availability: 'available', grantedMetrics: hasAnswered ? HEALTH_METRICS : [] };
  },

  async requestAccess() {
    await requestAuthorization(PERMISSIONS);
  },

  // A statistics query merges the overlapping samples of a phone and a watch.
  async sumSamples(metric, { start, end }) {
    const { identifier, unit } = QUANTITY_TYPES[metric];
    const { sumQuantity } = await queryStatisticsForQuantity(identifier, ['cumulativeSum'], {
      unit,
      filter: {
        date: { startDate: start, endDate: end, strictStartDate: true },
        metadata: NOT_MANUALLY_ENTERED,
      },
    });
    return sumQuantity?.quantity ?? 0;
  },

  openStore: () => Linking.openURL(HEALTH_APP_URL),
};
