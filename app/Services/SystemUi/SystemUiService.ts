import type { Preferences } from '@Domain/Preferences/preferences';

export interface SystemUiService {
  hideSplashScreen(): void;
  /** Applies the theme to what the system draws: dialogs, pickers and the keyboard. */
  setThemeMode(themeMode: Preferences['themeMode']): void;
}
