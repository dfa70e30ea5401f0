import type { Answers, Tool } from '@domain/assessments/instrument';
import type { Template } from '@domain/assessments/template';
import type { ClientBody } from '@domain/records/client';

export type SampleTool = Exclude<Tool, 'custom'> | Template['area'];

/**
 * Digits give each item's option by its place, from 1, and too few of them make a draft. For Waterlow and Purpose T,
 * an object gives the answers that differ from "nothing applies". A BMI takes the measures of its day.
 */
export type Visit = [daysAgo: number, tool: SampleTool, answers?: string | Answers, notes?: string];

/** Every person is made up. */
export type SampleClient = Pick<ClientBody, 'displayName'> &
  Partial<ClientBody> & {
    age: number;
    heightCm: number;
    seatCm?: [width: number, depth: number];
    /** Oldest first, like the visits. */
    weights: [daysAgo: number, kg: number][];
    visits: Visit[];
    /** The one tool whose review is left to fall due. Any other that would be late is rebooked. */
    due?: Tool;
  };
