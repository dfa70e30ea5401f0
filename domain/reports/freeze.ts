import type { Author } from '../accounts/author';
import { historyOf, inOrder } from '../assessments/history';
import { instrumentOf } from '../assessments/instruments';
import type { Assessment } from '../assessments/record';
import type { Wording } from '../assessments/wording';
import { criteriaFor, fitOf, needsWords, type FitCriteria } from '../catalogue/fit';
import type { UnpricedProduct } from '../catalogue/product';
import { sizeLabel } from '../catalogue/sizes';
import { specificationsOf } from '../catalogue/specifications';
import { latestMeasures, MEASURES } from '../clients/measures';
import type { Day } from '../dates';
import type { ClientBody } from '../records/client';
import type { MeasurementBody } from '../records/measurement';
import type { ReportBody } from '../records/report';
import { keysOf } from '../terms';
import { trialTitle } from '../trials/terms';
import type { Trial } from '../trials/trial';
import { printable } from './justification';
import { REPORT_LIMITS } from './limits';
import { reportTitle } from './naming';
import {
  snapshotSchema,
  type FrozenAssessment,
  type FrozenProduct,
  type FrozenTrial,
  type Snapshot,
} from './snapshot';

/** One client's live records, gathered by the device or the server. */
export type CaseFile = {
  author: Author;
  client: ClientBody & { id: string };
  measurements: MeasurementBody[];
  assessments: (Assessment & { writeId: string })[];
  trials: Trial[];
  wording: Wording;
  today: Day;
  /** The clinician's own calendar day for an instant. */
  localDay: (instant: string) => Day;
};

export const dayAssessed = (one: Assessment, { localDay }: CaseFile): Day =>
  one.assessedOn ?? localDay(one.completedAt ?? one.updatedAt);

/** Those that a report for this client can cite, newest first. */
export const citable = ({ assessments, client }: CaseFile): CaseFile['assessments'] =>
  inOrder(assessments.filter(({ clientId }) => clientId === client.id)).reverse();

function freezeAssessment(cited: Assessment, file: CaseFile): FrozenAssessment {
  const { id, type, version, template, answers, notes } = cited;
  const earlier = historyOf<Assessment>(cited, file.assessments)
    .slice(-1 - REPORT_LIMITS.earlier, -1)
    .map((one) => {
      // An earlier result gives only a point on the chart, so its free text stays out of the report.
      const prose = instrumentOf(one).items.flatMap(({ kind, key }) =>
        kind === 'text' && type === 'custom' ? key : [],
      );
      return {
        assessedOn: dayAssessed(one, file),
        answers: Object.fromEntries(Object.entries(one.answers).filter(([key]) => !prose.includes(key))),
        template: JSON.stringify(one.template) === JSON.stringify(template) ? undefined : one.template,
      };
    });
  return { id, type, version, template, answers, notes, assessedOn: dayAssessed(cited, file), earlier };
}

function freezeProduct(product: UnpricedProduct, person: FitCriteria): FrozenProduct {
  const { id, name, sku, summary, category, imageUrls } = product;
  const { verdict, findings, size, needsMet } = fitOf(product, person);
  const needs = { verdict: 'fits', text: `Made for: ${needsWords(needsMet)}` } as const;
  return {
    id,
    name,
    sku,
    summary,
    category,
    picture: imageUrls[0],
    specifications: specificationsOf(product),
    verdict,
    findings: needsMet.length > 0 ? [...findings, needs] : findings,
    size: size && sizeLabel(size),
  };
}

/** Oldest first. Requests for support, and those that were withdrawn, are not evidence. */
export const freezeTrials = (trials: Trial[]): FrozenTrial[] =>
  trials
    .filter(({ kind, outcome }) => kind === 'trial' && outcome !== 'withdrawn')
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map((trial) => ({
      equipment: [trialTitle(trial), trial.size].filter(Boolean).join(', '),
      dealerName: trial.dealerName,
      day: trial.trialDate,
      status: trial.status,
      outcome: trial.outcome,
    }));

/** The facts of a report as they stand now. Issuing keeps them; a draft's preview takes them afresh. */
export function takeSnapshot(
  { assessmentIds, productIds }: Pick<ReportBody, 'assessmentIds' | 'productIds'>,
  file: CaseFile,
  products: UnpricedProduct[],
): Snapshot {
  const { name, profession, registrationNo } = file.author;
  const latest = latestMeasures(file.measurements);
  const person = criteriaFor(file.client.needsTags, latest);
  const cited = citable(file).filter(({ id }) => assessmentIds.includes(id));
  return {
    day: file.today,
    author: { name, profession, registrationNo },
    client: snapshotSchema.shape.client.parse(file.client),
    measures: keysOf(MEASURES).flatMap((measure) => {
      const taken = latest[measure];
      return taken ? { measure, value: taken.value, day: file.localDay(taken.takenAt) } : [];
    }),
    assessments: cited.map((one) => freezeAssessment(one, file)),
    wording: Object.fromEntries(
      Object.entries(file.wording).filter(([tool]) => cited.some(({ type }) => type === tool)),
    ),
    products: productIds
      .flatMap((id) => products.find((product) => product.id === id) ?? [])
      .map((product) => freezeProduct(product, person)),
    trials: freezeTrials(file.trials).slice(-REPORT_LIMITS.trials),
  };
}

/** A draft as it is once issued. It cites only what its snapshot holds. */
export const asIssued = (draft: ReportBody, snapshot: Snapshot): ReportBody => ({
  clientId: draft.clientId,
  assessmentIds: snapshot.assessments.map(({ id }) => id),
  productIds: snapshot.products.map(({ id }) => id),
  citedWrites: draft.citedWrites,
  outline: draft.outline,
  title: reportTitle(draft),
  justification: printable(draft.justification),
  status: 'issued',
  snapshot,
});
