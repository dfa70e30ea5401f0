import { colors } from '@domain/brand';

export { colors, tones, type Tone } from '@domain/brand';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export type Space = keyof typeof space;

export const radius = { field: 14, button: 16, card: 20, sheet: 24, round: 999 };

export const TOUCH_TARGET = 44;

export const fonts = { regular: 'Jakarta400', semibold: 'Jakarta600', heavy: 'Jakarta800' };

export const typeScale = {
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  item: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
  section: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  page: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  score: { fontFamily: fonts.heavy, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
};

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.05)',
  floating: '0 6px 18px rgba(17, 24, 39, 0.14)',
  docked: '0 -4px 16px rgba(17, 24, 39, 0.09)',
};

export const gradients = {
  hero: [colors.tealDeep, colors.teal, colors.tealMid],
  tile: [colors.teal, colors.tealBright],
} as const;
