/** Colour tokens. Tailwind exposes each in kebab case: `brandTint` is `bg-brand-tint`. */
export const COLORS = {
  transparent: 'transparent',
  black: '#000000',
  background: '#0e0e0e',
  card: '#151515',
  control: '#1c1c1c',
  border: '#2a2a2a',
  foreground: '#f5f5f5',
  secondary: '#a3a3a3',
  placeholder: '#8a8a8a',
  brand: '#cafd00',
  brandMuted: '#8fb300',
  brandBorder: '#7d9d00',
  brandTint: '#232d00',
  destructive: '#ff734a',
  destructiveBorder: '#b3472a',
  highlight: '#81ecff',
  blue: '#7fb4ff',
  orange: '#ffa257',
  pink: '#ff7d9c',
  purple: '#c4a1ff',
  gray: '#b5b5b5',
  work: '#ff4d4d',
  rest: '#2fd673',
  warning: '#ffb020',
} as const;

export type ColorName = keyof typeof COLORS;

export const MONO_FONT_FAMILY = 'JetBrainsMono_700Bold';
export const SCREEN_GUTTER = 16;
export const ITEM_GAP = 10;
export const ANIMATION_DURATION_MS = 200;
