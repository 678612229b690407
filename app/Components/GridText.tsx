import { GRID_MAX_FONT_SCALE } from '@Constants/Theme';

import { AppText, type AppTextProps } from './AppText';

/** One line of text in a cell of fixed size, which limits how far system text size scales it. */
export function GridText(props: AppTextProps): React.ReactNode {
  return (
    <AppText
      variant="micro"
      numberOfLines={1}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      {...props}
    />
  );
}
