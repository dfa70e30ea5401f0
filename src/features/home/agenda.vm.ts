import { agendaOf, type Agenda } from '@domain/clients/agenda';
import type { Query } from '@/components/state/Loaded';
import { useToday } from '@/lib/clock';
import { useRecords } from '@/lib/sync';

export function useAgenda(): Query<Agenda> & { hasClients: boolean } {
  const today = useToday();
  const clients = useRecords('clients');
  const assessments = useRecords('assessments');
  return {
    data: clients.data && assessments.data && agendaOf(clients.data, assessments.data, today),
    error: clients.error ?? assessments.error,
    fetchStatus: 'idle',
    refetch: () => Promise.all([clients.refetch(), assessments.refetch()]),
    hasClients: clients.data?.length !== 0,
  };
}
