import { combineQueries, type Query } from '@/lib/queries';
import { agendaOf, type Agenda } from '@domain/clients/agenda';

import { useToday } from '@/lib/clock';
import { useRecords } from '@/lib/sync';

export function useAgenda(): Query<Agenda> & { hasClients: boolean } {
  const today = useToday();
  const clients = useRecords('clients');
  const assessments = useRecords('assessments');
  const caseload = combineQueries({ clients, assessments });
  return {
    ...caseload,
    data: caseload.data && agendaOf(caseload.data.clients, caseload.data.assessments, today),
    hasClients: clients.data?.length !== 0,
  };
}
