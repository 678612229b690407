import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { THEME_COLORS, type ThemeName } from '@Constants/Theme';
import { PREFERENCES_ID } from '@Domain/Preferences/preferences';
import { preferencesCollection } from '@Services/Storage/collections/preferenceCollections';

import { useServices } from './ServicesContext';
import { useStores } from './StoresProvider';

export const ThemeContext = createContext<ThemeName>('light');

export function useSystemThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function ThemeProvider({ children }: PropsWithChildren): React.ReactNode {
  const { systemUi } = useServices();
  const systemThemeName = useSystemThemeName();
  const themeMode = useStore(
    useStores().getReaderStore(preferencesCollection),
    (reader) => reader.getById(PREFERENCES_ID)?.themeMode ?? 'system',
  );
  const themeName = themeMode === 'system' ? systemThemeName : themeMode;

  useEffect(() => systemUi.setThemeMode(themeMode), [systemUi, themeMode]);
  useEffect(() => void setBackgroundColorAsync(THEME_COLORS[themeName].background), [themeName]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
