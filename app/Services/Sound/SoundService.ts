export interface SoundService {
  /** Plays over the user's music without pausing it. */
  playRestEndSound(): Promise<void>;
}
