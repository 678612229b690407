const TINT_ALPHA_HEX = '2E';

/** Returns the `#RRGGBB` color at 18% opacity, for card backgrounds. */
export function getTintColor(color: string): string {
  return `${color}${TINT_ALPHA_HEX}`;
}
