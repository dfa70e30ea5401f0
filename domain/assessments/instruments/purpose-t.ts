import { keysOf } from '../../terms';
import { answerText, chosen, fieldsOf, isAnswered, ticksOf } from '../answers';
import type { Answers, Band, Instrument, Item } from '../instrument';
import { REPOSITION_AT_RISK, REPOSITION_HIGH_RISK, REVIEW_DAYS } from './pressure';
import { FULL_ASSESSMENT, SCREENING } from './purpose-t-items';
import { siteName, SITES, sitesOfConcern, siteText, SKIN_ITEM, skinAt } from './skin-sites';

const NOT_AT_RISK: Band = { key: 'not_at_risk', label: 'Not at risk', tone: 'good' };
const PRIMARY: Band = {
  key: 'primary_prevention',
  label: 'At risk – primary prevention',
  short: 'At risk – primary',
  tone: 'caution',
  reviewDays: REVIEW_DAYS.routine,
  consider: [REPOSITION_AT_RISK],
};
const SECONDARY: Band = {
  key: 'secondary_prevention',
  label: 'At risk – secondary prevention/treatment',
  short: 'At risk – secondary',
  tone: 'severe',
  reviewDays: REVIEW_DAYS.soon,
  consider: [REPOSITION_HIGH_RISK],
};

const STEP_TWO_FIELDS = FULL_ASSESSMENT.flatMap(fieldsOf);

const flagged = (field: Item, answers: Answers): boolean =>
  chosen(field, answers[field.key]).some((option) => !option.clear);
const anyFlagged = (fields: Item[], answers: Answers): boolean =>
  fields.some((field) => flagged(field, answers));
const hasInjury = (answers: Answers): boolean =>
  keysOf(SITES).some((site) => skinAt(site, answers) === 'injury');

const reportsInjury = (answers: Answers): boolean => ticksOf(answers.screen_skin).includes('current_injury');

function pathway(answers: Answers): Band {
  if (!anyFlagged(SCREENING, answers)) return NOT_AT_RISK;
  const isScarred = answers.injury_history === 'previous_with_scar';
  return reportsInjury(answers) || hasInjury(answers) || isScarred ? SECONDARY : PRIMARY;
}

export const purposeT: Instrument = {
  type: 'purpose_t',
  version: 'purpose_t_v2',
  name: 'Purpose T',
  title: 'Purpose T',
  purpose: 'Pressure injury screening, then a full assessment if needed',
  items: [...SCREENING, ...FULL_ASSESSMENT],
  bands: [NOT_AT_RISK, PRIMARY, SECONDARY],
  unit: '',
  better: 'lower',
  reading: 'Purpose T gives a pathway, not a score.',
  childCaution: 'Purpose T was made for adults.',
  source: 'PURPOSE-T version 2 © University of Leeds.',
  limits: [
    'Everyone who reaches step 2 is placed at risk here. The published tool leaves some such cases to the clinician, so this can overstate risk.',
  ],
  need(key, answers) {
    const firstFlag = SCREENING.findIndex((item) => flagged(item, answers));
    const place = SCREENING.findIndex((item) => item.key === key);
    // As on the paper form, the first concern in screening may lead straight to step 2.
    if (place >= 0) return firstFlag >= 0 && place > firstFlag ? 'optional' : 'required';
    if (firstFlag >= 0) return 'required';
    // Findings stay in view when screening is edited to clear, so that they are never dropped unseen.
    return anyFlagged(STEP_TWO_FIELDS, answers) ? 'optional' : 'skipped';
  },
  conflicts(answers): Record<string, string> {
    const screened = SCREENING.every((item) => isAnswered(item, answers));
    if (screened && !anyFlagged(SCREENING, answers) && anyFlagged(STEP_TWO_FIELDS, answers))
      return { screen_judgement: 'Screening is clear, but step 2 holds findings. Change one or the other.' };
    if (reportsInjury(answers) && isAnswered(SKIN_ITEM, answers) && !hasInjury(answers))
      return {
        [SKIN_ITEM.key]: 'Screening reports a pressure injury. Mark its site, or change the screening.',
      };
    return {};
  },
  score: ({ answers }) => ({ score: null, band: pathway(answers) }),
  provisional: (answers) => (anyFlagged(SCREENING, answers) ? [pathway(answers)] : []),
  findings: (answers, items) => [
    ...sitesOfConcern(answers).map((site) => ({
      label: siteName(site, answers),
      text: siteText(site, answers),
    })),
    ...items
      .filter((item) => flagged(item, answers))
      .map((item) => ({ label: item.label, text: answerText(item, answers[item.key]) })),
  ],
  consider: (answers) =>
    hasInjury(answers) ? ['A pressure injury is recorded. It needs attention now.'] : [],
};
