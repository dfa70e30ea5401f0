import { ageOn, type Day } from '../dates';
import { answerText, isAnswered, pointsOf, rangeOf } from './answers';
import { bandNamed, NOT_CLASSIFIED } from './bands';
import { evaluate, type Evaluation, type Subtotal } from './evaluate';
import type { Answers, Band, Finding, Instrument, Item } from './instrument';
import { instrumentOf } from './instruments';
import { ADULT_AGE } from './instruments/bmi';
import { skinText } from './instruments/skin-sites';
import type { Assessment } from './record';
import { assessmentDay } from './summary';
import type { Wording } from './wording';

export type AnswerLine = {
  key: string;
  label: string;
  group?: string;
  answer: string;
  /** Null for an item that earns none. */
  points: number | null;
  maxPoints: number;
};

export type Explanation = {
  /** Holds the `title`, `source`, `caveat` and `reading`. */
  instrument: Instrument;
  band: Band;
  evaluation: Evaluation;
  lines: AnswerLine[];
  subtotals: Subtotal[];
  findings: Finding[];
  consider: string[];
  limits: string[];
};

/** An answered item in words, with its details. */
export function itemText(item: Item, answers: Answers): string {
  if (item.kind === 'sites') return skinText(answers);
  const details = (item.details ?? [])
    .filter((detail) => isAnswered(detail, answers))
    .map((detail) => `${detail.label}: ${answerText(detail, answers[detail.key])}`);
  return [answerText(item, answers[item.key]), ...details].join(' · ');
}

export const childCautionAt = ({ childCaution }: Instrument, age = ADULT_AGE): string | undefined =>
  age < ADULT_AGE ? childCaution : undefined;

/** All that the result screen and a report say about a completed assessment, beyond its summary. */
export function explain(
  assessment: Assessment,
  { dob, wording }: { dob?: Day; wording?: Wording } = {},
): Explanation {
  const { answers } = assessment;
  const instrument = instrumentOf(assessment, wording);
  const band = bandNamed(instrument, assessment.band);
  const age = dob ? ageOn(dob, assessmentDay(assessment)) : undefined;
  const evaluation = evaluate(instrument, answers, age);
  const { items, subtotals } = evaluation;
  const findings = band === NOT_CLASSIFIED ? [] : (instrument.findings?.(answers, items) ?? []);
  return {
    instrument,
    band,
    evaluation,
    lines: items
      .filter((item) => isAnswered(item, answers))
      .map((item) => ({
        key: item.key,
        label: item.label,
        group: item.group,
        answer: itemText(item, answers),
        points: pointsOf(item, answers),
        maxPoints: rangeOf([item]).max,
      })),
    subtotals,
    findings: findings.filter(({ text }) => text),
    consider: [...(instrument.consider?.(answers, age) ?? []), ...(band.consider ?? [])],
    limits: [childCautionAt(instrument, age) ?? [], instrument.limits].flat(),
  };
}
