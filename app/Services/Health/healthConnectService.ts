import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { HEALTH_METRICS } from '@Domain/Challenges/metrics';

import type { HealthAccess, HealthService } from './HealthService';

const DOWNLOAD_URL = 'market://details?id=com.google.android.apps.healthdata';
const RECORD_TYPES = { steps: 'Steps', activeKcal: 'ActiveCaloriesBurned' } as const;

async function getAvailability(): Promise<HealthAccess['availability']> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE ? 'unsupported' : 'notInstalled';
}

export const healthConnectService: HealthService = {
  storeName: 'Health Connect',

  async getAccess() {
    const availability = await getAvailability();
    if (availability !== 'available') return { availability, grantedMetrics: [] };
    await initialize();
    const readableTypes = (await getGrantedPermissions())
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType);
    return {
      availability,
      grantedMetrics: HEALTH_METRICS.filter((metric) =>
        readableTypes.includes(RECORD_TYPES[metric]),
      ),
    };
  },

  async requestAccess() {
    await initialize();
    await requestPermission(
      Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType })),
    );
  },

  // An aggregate removes duplicates between apps. It cannot exclude manually entered records.
  async sumSamples(metric, { start, end }) {
    const timeRangeFilter = {
      operator: 'between',
      startTime: start.toISOString(),
      endTime: end.toISOString(),
    } as const;
    if (metric === 'steps') {
      const result = await aggregateRecord({ recordType: RECORD_TYPES.steps, timeRangeFilter });
      return result.COUNT_TOTAL;
    }
    const result = await aggregateRecord({ recordType: RECORD_TYPES.activeKcal, timeRangeFilter });
    return result.ACTIVE_CALORIES_TOTAL.inKilocalories;
  },

  async openStore() {
    if ((await getAvailability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(DOWNLOAD_URL);
  },
};
