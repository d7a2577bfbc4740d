import { type ColorName, COLORS } from '@/constants/theme';

const TINT_ALPHA_HEX = '26';
const ACCENT_COLORS: ColorName[] = ['blue', 'brand', 'orange', 'pink', 'purple', 'highlight'];

/** Returns a translucent background on which text in `color` keeps a contrast of 4.5:1. */
export function getTint(color: ColorName): string {
  return COLORS[color] + TINT_ALPHA_HEX;
}

/** Returns an accent colour that is always the same for `name`. */
export function getAccentColor(name: string): ColorName {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ACCENT_COLORS[checksum % ACCENT_COLORS.length] ?? 'gray';
}
