/** Part of every clip and still, so it is the same in both themes. */
export const PREVIEW_BACKGROUND_COLOR = '#2B3270';

export const PREVIEW_ASPECT_RATIO = 3 / 2;
