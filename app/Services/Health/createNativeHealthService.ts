import type { HealthService } from '@Services/Health/HealthService';

export function createNativeHealthService(): HealthService {
  return {};
}
