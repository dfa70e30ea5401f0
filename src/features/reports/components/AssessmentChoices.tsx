import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { latestOfEach } from '@domain/assessments/history';
import { assessmentDay, summarise } from '@domain/assessments/summary';
import { formatDay } from '@domain/dates';
import type { ReportBody } from '@domain/records/report';
import { citable, type CaseFile } from '@domain/reports/freeze';
import { REPORT_LIMITS } from '@domain/reports/limits';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Pill } from '@/components/Pill';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { NewAssessmentSheet } from '@/features/assessments/components/NewAssessmentSheet';

export function AssessmentChoices({
  control,
  file,
}: {
  control: Control<ReportBody>;
  file: CaseFile;
}): ReactNode {
  const { t } = useTranslation('reports');
  const {
    field: { value, onChange },
  } = useController({ control, name: 'assessmentIds' });
  const [showAll, setShowAll] = useState(false);
  const [starting, setStarting] = useState(false);
  // A row that was ticked at first stays in view when it is unticked.
  const [first] = useState(value);
  const all = citable(file);
  const ticked = all.flatMap(({ id }) => (value.includes(id) ? id : []));
  const latest = latestOfEach(all);
  const shown = all.filter(
    (one) => showAll || latest.includes(one) || [...first, ...ticked].includes(one.id),
  );

  function toggle(id: string): void {
    if (ticked.includes(id)) onChange(ticked.filter((other) => other !== id));
    else if (ticked.length < REPORT_LIMITS.assessments) onChange([...ticked, id]);
    else toast.note(t('builder.mostAssessments', { count: REPORT_LIMITS.assessments }));
  }

  if (all.length === 0) {
    return (
      <Card title={t('builder.assessments')}>
        <Text quiet>{t('builder.noAssessments')}</Text>
        <Button variant="tonal" label={t('builder.startAssessment')} onPress={() => setStarting(true)} />
        {starting && <NewAssessmentSheet clientId={file.client.id} onClose={() => setStarting(false)} />}
      </Card>
    );
  }
  return (
    <Card title={t('builder.assessments')}>
      <Column role="group" aria-label={t('builder.assessments')} gap="sm">
        {shown.map((one) => {
          const { headline, badge, tone } = summarise(one);
          return (
            <ChoiceRow
              key={one.id}
              role="checkbox"
              label={headline}
              detail={formatDay(assessmentDay(one))}
              checked={ticked.includes(one.id)}
              trailing={<Pill label={badge} tone={tone} />}
              onPress={() => toggle(one.id)}
            />
          );
        })}
        {shown.length < all.length && (
          <Button
            variant="text"
            label={t('builder.showEarlier', { count: all.length - shown.length })}
            onPress={() => setShowAll(true)}
          />
        )}
      </Column>
    </Card>
  );
}
