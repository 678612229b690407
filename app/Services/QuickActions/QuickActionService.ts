export interface QuickActionService {
  /** Reports the home-screen action "Add shift", including when it launched the app. */
  onAddShift(listener: () => void): () => void;
}
