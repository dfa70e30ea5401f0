// The colours and the mark, shared by the app's theme and the PDFs.

export const colors = {
  page: '#f4f1e9',
  card: '#ffffff',
  hairline: '#e7e2d6',
  edge: '#d3ccbc',
  outline: '#857f72',
  wash: '#efece3',
  ink: '#111827',
  quiet: '#4b5563',
  placeholder: '#6b7280',
  teal: '#08766a',
  tealDeep: '#075f56',
  tealMid: '#0a8376',
  tealTint: '#dff4f0',
  tealMist: '#eef6f4',
  /** Fails contrast, so it never carries text. */
  tealBright: '#08b8a2',
  white: '#ffffff',
  danger: '#b91c1c',
  scrim: 'rgba(17, 24, 39, 0.45)',
};

/** Text on fill, with a solid for scales. The first five are the risk levels from lowest to highest. */
export const tones = {
  good: { text: '#166534', fill: '#dcfce7', solid: '#16a34a' },
  mild: { text: '#3f6212', fill: '#ecfccb', solid: '#a3c93a' },
  caution: { text: '#854d0e', fill: '#fef3c7', solid: '#f4b41a' },
  high: { text: '#9a3412', fill: '#ffedd5', solid: '#f97316' },
  severe: { text: '#991b1b', fill: '#fee2e2', solid: '#dc2626' },
  neutral: { text: '#374151', fill: colors.wash, solid: colors.outline },
  brand: { text: colors.teal, fill: colors.tealTint, solid: colors.tealBright },
};
export type Tone = keyof typeof tones;

/** The plumb bob on its line, in a 48-unit square. */
export const MARK_PATH = 'M22.9 7.1a1.1 1.1 0 0 1 2.2 0V18h3l4.4 7.2L24 42l-8.5-16.8L19.9 18h3z';
