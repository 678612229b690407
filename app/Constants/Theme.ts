export const ACCENT_COLOR = '#4A5CF0';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F2F3F5',
  border: '#DCDFE4',
  text: '#25282B',
  secondaryText: '#5C626B',
  accentText: '#3D4EDB',
  dangerText: '#B92720',
  warningText: '#805000',
  successText: '#1E6B2A',
  accent: ACCENT_COLOR,
  onSolid: '#FFFFFF',
  scrim: '#00000099',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorToken = keyof ThemeColors;
export type ThemeName = 'light' | 'dark';

export const THEME_COLORS: Record<ThemeName, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#25282B',
    surface: '#33373C',
    border: '#474C53',
    text: '#FFFFFF',
    secondaryText: '#B4B9C0',
    accentText: '#A3B0FF',
    dangerText: '#FF9C94',
    warningText: '#F5C46B',
    successText: '#86D993',
  },
};

export const FONTS = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  bold: 'SpaceGrotesk_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONTS.medium, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { small: 6, medium: 12, card: 15, sheet: 24, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const FADE_MILLISECONDS = 150;

/** The font scale limit for text in fixed grids: the calendar, charts and the tab bar. */
export const GRID_MAX_FONT_SCALE = 1.3;
