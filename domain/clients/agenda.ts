import { latestOfEach, reviewDateOf } from '../assessments/history';
import type { Assessment } from '../assessments/record';
import { seriesOf } from '../assessments/summary';
import type { Day } from '../dates';
import type { Stored } from '../records/collections';

export type Task = {
  client: Stored<'clients'>;
  assessment: Assessment;
  /** A draft has none. */ dueOn?: Day;
};

export type Agenda = {
  drafts: Task[];
  due: Task[];
  later: Task[];
  /** Each current client's newest result of each tool. */
  latestResults: Assessment[];
};

/** Drafts to finish, newest first, and reviews, soonest first. Archived clients have neither. */
export function agendaOf(clients: Stored<'clients'>[], assessments: Assessment[], today: Day): Agenda {
  const cases = new Map(
    clients
      .filter(({ archived }) => !archived)
      .map((client) => [client.id, { client, own: [] as Assessment[] }]),
  );
  for (const assessment of assessments) cases.get(assessment.clientId ?? '')?.own.push(assessment);

  const drafts: Task[] = [];
  const latestResults: Assessment[] = [];
  const reviews: Required<Task>[] = [];
  for (const { client, own } of cases.values()) {
    const begun = own.filter(({ status }) => status === 'draft');
    for (const assessment of begun) drafts.push({ client, assessment });
    for (const assessment of latestOfEach(own)) {
      latestResults.push(assessment);
      const dueOn = reviewDateOf(assessment, client);
      // A review that has been begun is listed once, as its draft.
      if (dueOn && !begun.some((draft) => seriesOf(draft) === seriesOf(assessment)))
        reviews.push({ client, assessment, dueOn });
    }
  }
  reviews.sort((a, b) => a.dueOn.localeCompare(b.dueOn));
  return {
    drafts: drafts.sort((a, b) => b.assessment.updatedAt.localeCompare(a.assessment.updatedAt)),
    due: reviews.filter(({ dueOn }) => dueOn <= today),
    later: reviews.filter(({ dueOn }) => dueOn > today),
    latestResults,
  };
}
