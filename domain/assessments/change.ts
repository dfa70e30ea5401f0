import type { Tone } from '../brand';
import { formatDay, formatShortDay, type Day } from '../dates';
import { roundTo } from '../numbers';
import { bandNamed } from './bands';
import type { Tool } from './instrument';
import { instrumentOf } from './instruments';
import type { Assessment } from './record';
import { assessmentDay, formatScore } from './summary';

export type Change = {
  direction: 'up' | 'down' | 'level';
  /** "Risk has risen" */
  headline: string;
  /** "2 lower than 23 Nov" */
  detail: string;
  /** "Down 2 since 23 Nov" */
  short: string;
  tone: Tone;
  /** How much weight the change can bear. */
  note?: string;
};

const RISK = { up: 'Risk has risen', down: 'Risk has fallen' };
const HEADLINES: Record<Tool, typeof RISK> = {
  bmi: { up: 'BMI has risen', down: 'BMI has fallen' },
  fim: { up: 'More independent', down: 'Less independent' },
  waterlow: RISK,
  braden: { up: RISK.down, down: RISK.up },
  purpose_t: RISK,
  custom: { up: 'Score has risen', down: 'Score has fallen' },
};

const WATERLOW_RATER_SPREAD = 2;
const FIM_NOTE = 'After stroke, a clinically important change is about 22 in total, 17 motor or 3 cognitive.';

/** Dates are short when `today` is given, and in full otherwise. */
export function changeSince(current: Assessment, previous: Assessment, today?: Day): Change {
  const instrument = instrumentOf(current);
  const day = today ? formatShortDay(assessmentDay(previous), today) : formatDay(assessmentDay(previous));
  // Without a score, the order of the bands stands in for one.
  const level = ({ score, band }: Assessment): number =>
    score ?? instrument.bands.findIndex(({ key }) => key === band);
  const difference = roundTo(level(current) - level(previous), 1);
  if (difference === 0)
    return {
      direction: 'level',
      headline: 'No change',
      detail: `same as ${day}`,
      short: `Same as ${day}`,
      tone: 'neutral',
    };

  const direction = difference > 0 ? 'up' : 'down';
  const way = difference > 0 ? 'higher' : 'lower';
  const size = current.score == null ? '' : formatScore(instrument, Math.abs(difference));
  const judged = instrument.better === way ? 'good' : 'high';
  const change: Change = {
    direction,
    headline: HEADLINES[current.type][direction],
    detail: size
      ? `${size} ${way} than ${day}`
      : `${bandNamed(instrument, previous.band).label.toLowerCase()} on ${day}`,
    short: [difference > 0 ? 'Up' : 'Down', size, 'since', day].filter(Boolean).join(' '),
    tone: instrument.better ? judged : 'neutral',
  };
  if (current.type === 'waterlow' && Math.abs(difference) <= WATERLOW_RATER_SPREAD)
    return {
      ...change,
      headline: 'Little change',
      tone: 'neutral',
      note: 'A shift of 1 or 2 points is within the usual difference between raters.',
    };
  return current.type === 'fim' ? { ...change, note: FIM_NOTE } : change;
}
