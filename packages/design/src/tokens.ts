const darkColors = {
  background: '#101418',
  surface: '#151C22',
  raised: '#1D262E',
  /** Above `raised`: a toast, or the selected segment of a control. */
  elevated: '#2E3B46',
  border: '#26313A',
  text: '#F7FAFC',
  muted: '#93A1AC',
  accent: '#7DD3FC',
  onAccent: '#0A1117',
  success: '#34D399',
  warning: '#F59E0B',
  danger: '#F87171',
  /** For bars only: as text it lacks contrast in the light theme. */
  warningFill: '#F59E0B',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export type Colors = typeof darkColors;
export type StatusTone = 'muted' | 'accent' | 'success' | 'warning' | 'danger';
/** A foreground colour for text and icons. */
export type Tone = StatusTone | 'text' | 'onAccent';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Backgrounds on which text of the same tone keeps a contrast of 4.5:1. */
  tints: Record<StatusTone, string>;
  chartColors: readonly string[];
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tints: {
    muted: '#1D262E',
    accent: '#182C38',
    success: '#142E29',
    warning: '#302718',
    danger: '#332125',
  },
  chartColors: ['#7DD3FC', '#2DD4BF', '#F59E0B', '#A78BFA', '#F472B6', '#A3E635', '#6389F8'],
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#F4F7F9',
    surface: '#FFFFFF',
    raised: '#EAF0F4',
    elevated: '#FFFFFF',
    border: '#D8E1E7',
    text: '#101418',
    muted: '#54626D',
    accent: '#0369A1',
    onAccent: '#FFFFFF',
    success: '#047857',
    warning: '#A14E07',
    danger: '#B91C1C',
    warningFill: '#F59E0B',
    scrim: 'rgba(16, 20, 24, 0.48)',
  },
  tints: {
    muted: '#EAF0F4',
    accent: '#E0F0FA',
    success: '#DFF5EB',
    warning: '#FDF0D9',
    danger: '#FCE8E8',
  },
  chartColors: ['#0369A1', '#0D9488', '#D97706', '#7C3AED', '#DB2777', '#4D7C0F', '#3B82F6'],
};

/** Boxes over a photo of paper, which is light in both themes. */
export const highlightColors = {
  selected: { border: '#0284C7', fill: 'rgba(2, 132, 199, 0.18)' },
  uncertain: { border: '#D97706', fill: 'rgba(245, 158, 11, 0.2)' },
  candidate: { border: 'rgba(84, 98, 109, 0.55)', fill: 'rgba(84, 98, 109, 0.06)' },
} as const;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { small: 6, control: 10, card: 14, sheet: 20, full: 999 } as const;

export const sizes = { touchTarget: 44, control: 46, overlayMaxWidth: 520 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export type FontWeight = 'regular' | 'semibold' | 'bold';

/** `maxScale` caps the system font scale: large styles grow less, as they do in the OS. */
export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 2 },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold', maxScale: 2 },
  bodyLarge: { fontSize: 16, lineHeight: 22, weight: 'regular', maxScale: 2 },
  subheading: { fontSize: 16, lineHeight: 22, weight: 'bold', maxScale: 2 },
  heading: { fontSize: 20, lineHeight: 26, weight: 'bold', maxScale: 1.7 },
  title: { fontSize: 26, lineHeight: 34, weight: 'bold', maxScale: 1.4 },
  display: { fontSize: 34, lineHeight: 42, weight: 'bold', maxScale: 1.2 },
} as const;
export type TextVariant = keyof typeof typeScale;
