import type { CameraService } from '@Services/Camera/CameraService';

export function createNativeCameraService(): CameraService {
  return {};
}
