import type { CameraService } from '@Services/Camera/CameraService';

export const browserCameraService: CameraService = {};
