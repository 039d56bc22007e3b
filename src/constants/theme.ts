import { StyleSheet, useColorScheme } from 'react-native';

export const lightColors = {
  primaryFill: '#2563eb',
  primaryText: '#2563eb',
  primarySurface: '#eff6ff',
  onFill: '#ffffff',
  onFillMuted: '#93c5fd',
  textPrimary: '#111827',
  textBody: '#374151',
  // Passes WCAG AA only on `surface` and `background`; use `textBody` on tinted fills.
  textSecondary: '#6b7280',
  surface: '#ffffff',
  background: '#f9fafb',
  surfaceMuted: '#f3f4f6',
  border: '#e5e7eb',
  inputBorder: '#d1d5db',
  successText: '#15803d',
  successSurface: '#dcfce7',
  warningText: '#b45309',
  warningSurface: '#fef3c7',
  errorText: '#b91c1c',
  errorSurface: '#fef2f2',
  errorFill: '#dc2626',
  violetText: '#6d28d9',
  violetSurface: '#ede9fe',
  cyanText: '#155e75',
  cyanSurface: '#cffafe',
  pinkText: '#9d174d',
  pinkSurface: '#fce7f3',
  toastSurface: '#111827',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primaryText: '#60a5fa',
  primarySurface: '#172554',
  textPrimary: '#f9fafb',
  textBody: '#d1d5db',
  textSecondary: '#9ca3af',
  surface: '#111827',
  background: '#030712',
  surfaceMuted: '#1f2937',
  border: '#283244',
  inputBorder: '#4b5563',
  successText: '#4ade80',
  successSurface: '#052e16',
  warningText: '#fbbf24',
  warningSurface: '#451a03',
  errorText: '#f87171',
  errorSurface: '#450a0a',
  violetText: '#c4b5fd',
  violetSurface: '#2e1065',
  cyanText: '#67e8f9',
  cyanSurface: '#083344',
  pinkText: '#f9a8d4',
  pinkSurface: '#500724',
  toastSurface: '#374151',
};

/** A text colour with the fill that it is legible on. */
export const tones = {
  neutral: { text: 'textBody', surface: 'surfaceMuted' },
  primary: { text: 'primaryText', surface: 'primarySurface' },
  success: { text: 'successText', surface: 'successSurface' },
  warning: { text: 'warningText', surface: 'warningSurface' },
  error: { text: 'errorText', surface: 'errorSurface' },
  violet: { text: 'violetText', surface: 'violetSurface' },
  cyan: { text: 'cyanText', surface: 'cyanSurface' },
  pink: { text: 'pinkText', surface: 'pinkSurface' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { badge: 6, control: 8, card: 12, pill: 999 };
export const TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 720;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once, and returns the hook that picks one. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(build(lightColors));
  const darkStyles = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
