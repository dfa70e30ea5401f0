import type { BadgeCode } from '@domain/cpd/badges';
import { colors } from '@/styles';

/** Light and deep ends of a medal's face. */
type Enamel = [light: string, deep: string];

/** A rosette marks a milestone and a hexagon a course. The emblem is a line drawing in a 48-unit square. */
export type BadgeDesign = { shape: 'rosette' | 'hexagon'; enamel: Enamel; emblem: string };

const TEAL: Enamel = [colors.tealBright, colors.tealDeep];
export const UNEARNED: Enamel = [colors.edge, colors.outline];

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const zero = (x: number): string => `M${x} 19a7 7 0 0 1 14 0v10a7 7 0 0 1-14 0z`;

const course = (enamel: Enamel, emblem: string): BadgeDesign => ({ shape: 'hexagon', enamel, emblem });

export const PLAIN_DESIGN = course(TEAL, 'M24 8l5 11 12 1-9 8 3 12-11-6-11 6 3-12-9-8 12-1z');

export const BADGE_DESIGNS: Record<BadgeCode, BadgeDesign> = {
  first_course: {
    shape: 'rosette',
    enamel: TEAL,
    emblem: 'M5 19l19-9 19 9-19 9zM13 24v9c6 6 16 6 22 0v-9M43 19v12',
  },
  hours_10: { shape: 'rosette', enamel: ['#f0a06b', '#a8481a'], emblem: `M9 17l7-5v24${zero(24)}` },
  hours_20: {
    shape: 'rosette',
    enamel: ['#f9cf58', '#b0740a'],
    emblem: `M7 19a7 7 0 1 1 12.5 4.3L7 36h14${zero(27)}`,
  },
  seating: course(TEAL, `${ring(22, 9, 4)}M21 17v12h12v12h5M13 15v21h13M15 36v6`),
  measurement: course(['#7fb2f0', '#23539b'], 'M11 7v32h32zM11 17h4M11 24h4M11 31h4M20 39v-4M27 39v-4'),
  mobility: course(
    ['#5cc6e0', '#11607a'],
    `${ring(24, 24, 17)}${ring(24, 24, 4)}M24 7v13M24 28v13M9.3 15.5l11.2 6.5M27.5 26l11.2 6.5M9.3 32.5l11.2-6.5M27.5 22l11.2-6.5`,
  ),
  powered_mobility: course(['#8ea2c4', '#2c3e63'], `${ring(24, 24, 18)}M26 13l-9 13h7l-2 9 9-13h-7z`),
  transfers: course(
    ['#8fd06a', '#2f6f2a'],
    'M24 5v8M9 19q15-12 30 0M10 19l4 15q10 13 20 0l4-15M14 33q10 5 20 0',
  ),
  pressure_care: course(
    ['#f58f8a', '#a82f45'],
    `${ring(24, 15, 8)}M5 25c10 0 10 6 19 6s9-6 19-6M5 34c10 0 10 5 19 5s9-5 19-5`,
  ),
  bed_positioning: course(
    ['#6fb7b7', '#1d4f5e'],
    `M6 12v26M6 31h36v7M42 31v-5a6 6 0 0 0-6-6H23v11${ring(14.5, 23.5, 3)}`,
  ),
  justification: course(['#d9b382', '#7a5228'], 'M11 6h18l8 8v28H11zM18 17h8M18 23h12M18 32l4 4 8-7'),
};
