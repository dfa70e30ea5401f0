import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Webinar } from '@domain/learning/webinar';
import { http } from '@/lib/http';

export const fetchWebinars = (): Promise<Webinar[]> => http.all('/webinars');

export const useWebinars = (): UseQueryResult<Webinar[]> =>
  useQuery({ queryKey: ['webinars'], queryFn: fetchWebinars, refetchInterval: 60_000 });

/** Asks often while a webinar is still to come, so that Join appears soon after it goes live. */
export const useWebinar = (id: string): UseQueryResult<Webinar> =>
  useQuery({
    queryKey: ['webinars', id],
    queryFn: () => http.get<Webinar>(`/webinars/${id}`),
    refetchInterval: ({ state }) => (state.data?.status === 'scheduled' ? 5000 : 60_000),
  });

type WebinarActions = {
  register: () => Promise<Webinar>;
  unregister: () => Promise<Webinar>;
  beat: (visitId: string) => Promise<Webinar>;
};

export function useWebinarActions(id: string): WebinarActions {
  const queries = useQueryClient();
  function show(webinar: Webinar): Webinar {
    queries.setQueryData(['webinars', id], webinar);
    queries.setQueryData<Webinar[]>(['webinars'], (all) =>
      all?.map((one) => (one.id === id ? webinar : one)),
    );
    return webinar;
  }
  return {
    register: () => http.put<Webinar>(`/webinars/${id}/registration`).then(show),
    unregister: () => http.delete<Webinar>(`/webinars/${id}/registration`).then(show),
    beat: (visitId) => http.post<Webinar>(`/webinars/${id}/presence`, { visitId }).then(show),
  };
}

export const fetchCalendarFile = (id: string): Promise<string> =>
  http.request({ url: `/webinars/${id}/calendar`, responseType: 'text' });
