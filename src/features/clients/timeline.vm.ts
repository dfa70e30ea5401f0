import { useTranslation } from 'react-i18next';
import type { Assessment } from '@domain/assessments/record';
import { assessmentDay, summarise } from '@domain/assessments/summary';
import { dayOf, formatDay, formatTime } from '@domain/dates';
import { joinDetails, sentenceCase } from '@domain/text';
import { trialStanding, trialTitle } from '@domain/trials/terms';
import type { Trial } from '@domain/trials/trial';
import type { IconName } from '@/components/Icon';
import type { PillProps } from '@/components/Pill';
import { useToday } from '@/lib/clock';
import { useAppNavigation } from '@/lib/routes';
import type { Local } from '@/lib/sync';
import { toolIcon } from '../assessments/tool-icon';
import { measurePhrases } from '../measurements/measure-text';
import type { ClientFile } from './client-file.vm';

export type TimelineEntry = {
  id: string;
  at: string;
  icon: IconName;
  title: string;
  subtitle: string;
  pill: PillProps;
  open: () => void;
};

/** Opens a draft in its form and a completed assessment on its result. */
export function useOpenAssessment(): (assessment: Assessment) => void {
  const navigation = useAppNavigation();
  return ({ id: assessmentId, type: tool, status, clientId }) =>
    status === 'draft'
      ? navigation.navigate('Assess', { tool, assessmentId, ...(clientId && { clientId }) })
      : navigation.navigate('Result', { assessmentId });
}

/** The given records as rows, newest first. */
export function useTimeline({
  assessments = [],
  measurements = [],
  reports = [],
  trials = [],
}: Partial<ClientFile> & { trials?: Trial[] }): TimelineEntry[] {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useAppNavigation();
  const openAssessment = useOpenAssessment();
  const today = useToday();

  const dated = (
    at: string,
    detail?: string | null,
    day = dayOf(at),
  ): Pick<TimelineEntry, 'at' | 'subtitle'> => {
    const when = day === today ? `${sentenceCase(t('common:today'))}, ${formatTime(at)}` : formatDay(day);
    return { at, subtitle: detail ? `${when} · ${detail}` : when };
  };
  const unlessHeld = ({ held }: Local, pill: PillProps): PillProps =>
    held ? { label: t('notSynced'), tone: 'severe' } : pill;

  const entries: TimelineEntry[] = [
    ...assessments.map((assessment) => {
      const { headline, badge, tone, progress } = summarise(assessment);
      return {
        id: assessment.id,
        ...dated(
          assessment.completedAt ?? assessment.updatedAt,
          progress && t('timeline.answered', progress),
          assessmentDay(assessment),
        ),
        icon: toolIcon(assessment.type, assessment.template),
        title: headline,
        pill: unlessHeld(assessment, { label: badge, tone }),
        open: () => openAssessment(assessment),
      };
    }),
    ...measurements.map((measurement) => {
      const { id, clientId, takenAt, notes } = measurement;
      const phrases = measurePhrases(measurement);
      return {
        id,
        ...dated(takenAt, joinDetails(...phrases.slice(2), notes)),
        icon: 'ruler' as const,
        title: sentenceCase(phrases.slice(0, 2).join(', ')),
        pill: unlessHeld(measurement, { label: t('timeline.measured') }),
        open: () => navigation.navigate('Measurement', { clientId, measurementId: id }),
      };
    }),
    ...reports.map((report) => ({
      id: report.id,
      ...dated(report.updatedAt),
      icon: 'file-document-outline' as const,
      title: report.title || t('timeline.report'),
      pill: unlessHeld(report, { label: t(`timeline.${report.status}`) }),
      open: () => navigation.navigate('Report', { reportId: report.id }),
    })),
    ...trials.map((trial) => ({
      id: trial.id,
      ...dated(trial.createdAt, t('timeline.trial')),
      icon: 'truck-outline' as const,
      title: trialTitle(trial),
      pill: trialStanding(trial),
      open: () => navigation.navigate('Trials', { trialId: trial.id }),
    })),
  ];
  return entries.sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
