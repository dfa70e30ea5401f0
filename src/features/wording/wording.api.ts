import type { Wording } from '@domain/assessments/wording';
import { http } from '@/lib/http';
import { useKeptQuery } from '@/lib/sync';

export const WORDING_KEY = ['wording'];

/** The operator's licensed words, kept for offline use. Nothing waits for them: Plumbline's own stand in. */
export const useWording = (): Wording | undefined =>
  useKeptQuery({ queryKey: WORDING_KEY, queryFn: () => http.get<Wording>('/wording') }).data;
