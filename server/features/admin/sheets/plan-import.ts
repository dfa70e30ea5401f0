import { createHash, randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { MOST_ROWS_LISTED, type ImportReport, type Outcome } from '@domain/admin/imports';
import { planRow, shorten, type RowPlan } from './plan-row';
import type { Table } from './read-table';
import type { Fields, Kept, Subject } from './subject';

const ROWS_BETWEEN_PAUSES = 250;

export type Plan = { report: ImportReport; records: Fields[] };

function outcomeOf({ problems, before, changes }: RowPlan): Outcome | 'unchanged' {
  if (problems.length > 0) return 'refused';
  if (!before) return 'added';
  return changes.length > 0 ? 'changed' : 'unchanged';
}

/** Works out what a table would do to the records that are `kept`. It writes nothing. */
export async function planImport(
  subject: Subject,
  { headings, lines, ignoredSheets }: Table,
  kept: Kept[],
): Promise<Plan> {
  const find = subject.finder(kept);
  const ids = new Set<unknown>(kept.map(({ plumblineId }) => plumblineId));
  const firstLines = new Map<Kept | string, number>();
  const fingerprint = createHash('sha256').update(subject.name);
  const counts = { added: 0, changed: 0, unchanged: 0, refused: 0 };
  const rows: ImportReport['rows'] = [];
  const records: Fields[] = [];

  for (const [place, { line, cells }] of lines.entries()) {
    if (place % ROWS_BETWEEN_PAUSES === 0) await letOthersRun();
    const plan = planRow(subject, find, headings, cells);
    const { name, given, before, after, changes, problems } = plan;
    if (after) {
      const target = before ?? subject.keyOf(given);
      const earlier = firstLines.get(target);
      const advice =
        given.plumblineId && subject.name === 'dealers' ? ', or clear the Plumbline ID of a copied row' : '';
      if (earlier) problems.push(`It is already on line ${earlier}. Keep one of the two${advice}.`);
      else firstLines.set(target, line);
    }

    const outcome = outcomeOf(plan);
    counts[outcome] += 1;
    if (outcome === 'unchanged') continue;
    if (counts[outcome] <= MOST_ROWS_LISTED) rows.push({ line, outcome, name, changes, problems });
    if (outcome === 'refused') continue;

    // An export from another server keeps its ids, so that importing it again finds the same records.
    const id =
      before?.plumblineId ??
      (given.plumblineId && !ids.has(given.plumblineId) ? given.plumblineId : randomUUID());
    ids.add(id);
    records.push({ ...after, id });
    fingerprint.update(JSON.stringify([name, changes]));
  }

  const ignoredColumns = headings.cells
    .filter((cell, place) => cell.trim() && !headings.columns[place])
    .map((cell) => shorten(cell));
  return {
    report: { ...counts, ignoredColumns, ignoredSheets, rows, fingerprint: fingerprint.digest('hex') },
    records,
  };
}
