export interface HapticService {
  playLightImpact(): void;
}
