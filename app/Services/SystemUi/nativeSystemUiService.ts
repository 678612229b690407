import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { SystemUiService } from './SystemUiService';

export const nativeSystemUiService: SystemUiService = {
  hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  setThemeMode: (themeMode) =>
    Appearance.setColorScheme(themeMode === 'system' ? 'auto' : themeMode),
};
