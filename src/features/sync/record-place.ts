import { StackActions, type StackActionType } from '@react-navigation/native';
import { isFinal, type Collection, type Stored } from '@domain/records/collections';
import type { RouteName, Routes } from '@/lib/routes';

type Place = { [Name in RouteName]: [Name, Routes[Name]] }[RouteName];

const PLACES: { [C in Collection]: (record: Stored<C>) => Place } = {
  clients: ({ id }) => ['EditClient', { clientId: id }],
  templates: ({ id }) => ['EditTemplate', { templateId: id }],
  measurements: ({ id, clientId }) => ['Measurement', { clientId, measurementId: id }],
  assessments: (assessment) =>
    isFinal(assessment)
      ? ['Result', { assessmentId: assessment.id }]
      : [
          'Assess',
          { tool: assessment.type, clientId: assessment.clientId ?? undefined, assessmentId: assessment.id },
        ],
  reports: ({ id }) => ['Report', { reportId: id }],
  cpd: ({ id }) => ['CpdEntry', { entryId: id }],
};

/** Goes to the screen on which a record is edited or, if it is finished, read. */
export function openRecord<C extends Collection>(
  collection: C,
  record: Stored<C>,
  how: 'push' | 'replace',
): StackActionType {
  const [name, params] = PLACES[collection](record);
  return StackActions[how](name, params);
}
