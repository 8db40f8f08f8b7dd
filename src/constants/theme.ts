export const Colors = {
  primary: '#008236',
  primaryDark: '#016630',
  tintSubtle: '#f0fdf4',
  tint: '#e6f3e8',
  tintStrong: '#dcfce7',
  tintBorder: '#b9f8cf',
  /** Has enough contrast on dark green only. */
  accent: '#dcf763',
  onAccent: '#04361b',

  background: '#ffffff',
  inputFill: '#f3f3f5',
  neutralFill: '#eef2f0',
  border: '#e5e7eb',
  borderLight: '#f3f4f6',
  overlay: 'rgba(0, 0, 0, 0.55)',
  controlOff: '#8b9590',
  courtLine: 'rgba(255, 255, 255, 0.5)',
  bannerFill: '#101828',

  text: '#0a0a0a',
  textSecondary: '#4a5565',
  textMuted: '#5f6b66',
  textInverse: '#ffffff',

  warningFill: '#fffbeb',
  warningFillStrong: '#fef3c6',
  warningBorder: '#fee685',
  warningText: '#7b3306',
  error: '#d4183d',
  errorFill: '#fef2f2',
} as const;

export type ColorName = keyof typeof Colors;

export const Gradients = {
  brand: [Colors.primary, Colors.primaryDark],
  // Starts darker than `primary`, on which accent text has a contrast below 4.5.
  hero: ['#007a33', Colors.primaryDark, '#014d24'],
} as const;

export const AvatarPalette = [
  { fill: '#cefafe', text: '#005f78' },
  { fill: '#dbeafe', text: '#1447e6' },
  { fill: '#fef3c6', text: '#7b3306' },
  { fill: '#ffe2e2', text: '#9f0712' },
  { fill: '#f3e8ff', text: '#6e11b0' },
] as const;

export const Shadows = {
  card: '0 1px 2px rgba(0, 0, 0, 0.05)',
  raised: '0 1px 4px rgba(0, 0, 0, 0.16)',
} as const;

export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, xxxl: 40 } as const;

export const Radius = { sm: 10, md: 14, lg: 20, xl: 24, pill: 999 } as const;

export const FontSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 30 } as const;

export const MIN_TOUCH_TARGET = 48;
export const BUTTON_HEIGHT = 52;
export const CARD_PADDING = 14;

/** Android clips centred single-line text in headers, tabs and grid cells above this font scale. */
export const MAX_LABEL_FONT_SCALE = 1.3;
