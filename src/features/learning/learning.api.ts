import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCpdRefresh } from '@/features/cpd/cpd.api';
import type { Credit } from '@domain/cpd/certificate';
import type { Course, FullCourse, StudyReport, StudyResult } from '@domain/learning/course';
import { compareNames } from '@domain/text';
import { http } from '@/lib/http';

export const useCourses = (): UseQueryResult<Course[]> =>
  useQuery({
    queryKey: ['courses'],
    queryFn: async () => (await http.all<Course>('/courses')).sort((a, b) => compareNames(a.title, b.title)),
  });

/** Not kept for long, so that a lesson never opens at a place which another device has since moved past. */
export const useCourse = (id: string): UseQueryResult<FullCourse> =>
  useQuery({ queryKey: ['courses', id], queryFn: () => http.get(`/courses/${id}`), gcTime: 5000 });

export function useStudyReporter(id: string): (report: StudyReport) => Promise<StudyResult> {
  const queries = useQueryClient();
  const refreshCpd = useCpdRefresh();
  return useMutation({
    // One at a time, so that an older place never overtakes a newer one.
    scope: { id: `study ${id}` },
    mutationFn: (report: StudyReport) => http.post<StudyResult>(`/courses/${id}/progress`, report),
    onSuccess({ enrolment, credit }) {
      queries.setQueryData<FullCourse>(['courses', id], (course) => course && { ...course, enrolment });
      queries.setQueryData<Course[]>(['courses'], (all) =>
        all?.map((course) => (course.id === id ? { ...course, enrolment } : course)),
      );
      if (!credit) return;
      queries.setQueryData(['credit', id], credit);
      refreshCpd();
    },
  }).mutateAsync;
}

/** What finishing has just earned on this device. A later visit has nothing new to announce. */
export const useFreshCredit = (courseId: string): Credit | undefined =>
  useQueryClient().getQueryData(['credit', courseId]);
