export type ColorScheme = 'light' | 'dark';

/** Applies `opacity` (0 to 1) to a six-digit hex colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** The background of an icon disc, banner or selected chip. */
export function getTint(hexColor: string): string {
  return applyOpacity(hexColor, 0.14);
}

const sharedColors = {
  /** Text and icons on `primary`, `danger` or a photo. */
  onFill: '#FFFFFF',
  /** Panic and Emergency only. */
  danger: '#D6264A',
  /** The opaque base of scrims over photos and behind dialogs. */
  scrim: '#090A1B',
  logoGradientStart: '#7D6BFF',
  logoGradientEnd: '#4F3BD6',
  logoAccent: '#4ADEA8',
};

const darkPalette = {
  ...sharedColors,
  background: '#090A1B',
  surface: '#13152C',
  surfaceRaised: '#1D2040',
  text: '#F5F5FF',
  textSecondary: '#A9ADD3',
  primary: '#6552F0',
  primaryText: '#B3A8FF',
  success: '#4ADEA8',
  warning: '#FBC552',
  dangerText: '#FF8A9B',
  border: applyOpacity('#B3A8FF', 0.16),
  wallpaper: applyOpacity('#B3A8FF', 0.075),
  shadow: applyOpacity('#000000', 0.4),
  mapLand: '#1B1E42',
  mapOutside: applyOpacity('#090A1B', 0.52),
};

export type Palette = typeof darkPalette;

const lightPalette: Palette = {
  ...sharedColors,
  background: '#F4F4FB',
  surface: '#FFFFFF',
  surfaceRaised: '#EBEBF8',
  text: '#15162E',
  textSecondary: '#585C80',
  primary: '#5B47E6',
  primaryText: '#4F3BD6',
  success: '#08744F',
  warning: '#8A5A00',
  dangerText: '#BE1A3C',
  border: applyOpacity('#4F3BD6', 0.16),
  wallpaper: applyOpacity('#4F3BD6', 0.075),
  shadow: applyOpacity('#15162E', 0.12),
  mapLand: '#F0F0F9',
  mapOutside: applyOpacity('#8E90BC', 0.3),
};

export const palettes: Record<ColorScheme, Palette> = {
  dark: darkPalette,
  light: lightPalette,
};

/** The colours that keep a 4.5:1 contrast on every background and surface. */
export const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primaryText',
  'success',
  'warning',
  'dangerText',
] as const;

export type TextColor = (typeof TEXT_COLORS)[number] | 'onFill' | 'background';
