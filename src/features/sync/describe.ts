import { explain } from '@domain/assessments/explain';
import { AREAS } from '@domain/assessments/instruments/custom';
import { assessmentDay, summarise } from '@domain/assessments/summary';
import { MEASURES } from '@domain/clients/measures';
import { entryTitle, entryType, hoursInWords } from '@domain/cpd/entries';
import { formatDay } from '@domain/dates';
import type { Collection, Stored } from '@domain/records/collections';
import { FUNDERS, keysOf, NEEDS_TAGS, SEXES } from '@domain/terms';
import type { Fact } from '@/components/Facts';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/i18n';
import { joinDetails } from '@domain/text';

export const RECORD_ICONS: Record<Collection, IconName> = {
  clients: 'account-outline',
  templates: 'format-list-checks',
  measurements: 'ruler',
  assessments: 'clipboard-pulse-outline',
  reports: 'file-document-outline',
  cpd: 'certificate-outline',
};

type Description = { title: string; facts: Fact[] };

const t = i18n.getFixedT(null, 'sync');

const DESCRIBERS: { [C in Collection]: (record: Stored<C>) => Description } = {
  clients: (client) => ({
    title: client.displayName,
    facts: [
      [t('fact.name'), client.displayName],
      [t('fact.identifier'), client.identifier],
      [t('fact.dob'), formatDay(client.dob)],
      [t('fact.sex'), client.sex && SEXES[client.sex]],
      [t('fact.conditions'), client.conditions.join(', ')],
      [t('fact.disability'), client.disabilityInfo],
      [t('fact.needs'), client.needsTags.map((tag) => NEEDS_TAGS[tag]).join(', ')],
      [t('fact.funder'), client.funder && FUNDERS[client.funder]],
      [t('fact.funderRef'), client.funderRef],
      [t('fact.goals'), client.goals],
      [t('fact.status'), client.archived ? t('fact.archived') : null],
      [
        t('fact.reviews'),
        Object.values(client.reviewDates ?? {})
          .map((day) => (day ? formatDay(day) : t('fact.noReview')))
          .join(', '),
      ],
    ],
  }),
  templates: ({ title, area, items, bands }) => ({
    title,
    facts: [
      [t('fact.title'), title],
      [t('fact.area'), AREAS[area]],
      ...items.map(({ label, options, unit }, at): Fact => {
        const choices = (options ?? []).map((option) => `${option.label} (${option.points})`);
        return [t('fact.item', { number: at + 1 }), joinDetails(label, unit, ...choices)];
      }),
      [t('fact.bands'), bands.map(({ label, min, max }) => `${label} (${min}–${max})`).join(', ')],
    ],
  }),
  measurements: (taken) => ({
    title: t('kind.measurements'),
    facts: [
      [t('fact.date'), formatDay(taken.takenAt)],
      ...keysOf(MEASURES).map((measure): Fact => {
        const { label, unit } = MEASURES[measure];
        return [label, taken[measure] ? `${taken[measure]} ${unit}` : null];
      }),
      [t('fact.notes'), taken.notes],
    ],
  }),
  assessments(assessment) {
    const { headline, band } = summarise(assessment);
    return {
      title: headline,
      facts: [
        [t('fact.result'), `${headline}, ${band}`],
        [t('fact.date'), formatDay(assessmentDay(assessment))],
        ...explain(assessment).lines.map(({ label, answer }): Fact => [label, answer]),
        [t('fact.notes'), assessment.notes],
      ],
    };
  },
  reports: (report) => ({
    title: report.title || t('kind.reports'),
    facts: [
      [t('fact.title'), report.title],
      [t('fact.status'), t(`fact.${report.status}`)],
      [t('fact.justification'), report.justification],
      [t('fact.assessments'), String(report.assessmentIds.length)],
      [t('fact.products'), String(report.productIds.length)],
    ],
  }),
  cpd: (entry) => ({
    title: entryTitle(entry),
    facts: [
      [t('fact.title'), entry.title],
      [t('fact.date'), formatDay(entry.date)],
      [t('fact.hours'), hoursInWords(entry.hours)],
      [t('fact.activity'), entryType(entry)],
      [t('fact.provider'), entry.provider],
      [t('fact.goals'), entry.goal],
      [t('fact.reflection'), entry.reflection],
      [t('fact.evidence'), entry.evidence],
    ],
  }),
};

/** A record of any collection in words. Facts that share a label, as a template's items may, are joined. */
export function describe<C extends Collection>(
  collection: C,
  record: Stored<C>,
): { title: string; facts: Map<string, string> } {
  const { title, facts } = DESCRIBERS[collection](record);
  const filled = new Map<string, string>();
  for (const [label, value] of facts) {
    if (value) filled.set(label, filled.has(label) ? `${filled.get(label)}\n${value}` : value);
  }
  return { title, facts: filled };
}
