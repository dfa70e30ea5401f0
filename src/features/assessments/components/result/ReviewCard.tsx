import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reviewDateOf } from '@domain/assessments/history';
import type { Assessment } from '@domain/assessments/record';
import { assessmentDay } from '@domain/assessments/summary';
import { formatDay, plusDays, type Day } from '@domain/dates';
import { clientSchema } from '@domain/records/client';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { toast } from '@/components/toast';
import { useToday } from '@/lib/clock';
import { useRecordWriter, type Local } from '@/lib/sync';
import { DaySheet } from '../DaySheet';

const SHORTCUT_WEEKS = [1, 4, 12];

export function ReviewCard({
  assessment,
  client,
}: {
  assessment: Assessment;
  client: Local<'clients'>;
}): ReactNode {
  const { t } = useTranslation('assessments');
  const { save } = useRecordWriter();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const review = reviewDateOf(assessment, client);
  const earliest = plusDays(assessmentDay(assessment), 1);

  async function setReview(day: Day | null): Promise<void> {
    const reviewDates = { ...client.reviewDates, [assessment.id]: day };
    await save('clients', client.id, clientSchema.parse({ ...client, reviewDates }), client);
    setOpen(false);
  }

  return (
    <Card>
      <Summary
        title={t('result.review')}
        subtitle={review ? formatDay(review) : t('result.noReview')}
        leading={<IconTile icon="calendar-clock-outline" tone="brand" />}
        trailing={
          <Button
            variant="text"
            label={t('result.changeReview')}
            name={t('result.changeReviewNamed')}
            onPress={() => setOpen(true)}
          />
        }
      />
      {open && (
        <DaySheet
          title={t('result.reviewDate')}
          value={review}
          min={earliest}
          problem={(day) => (day < earliest ? t('result.reviewTooEarly') : undefined)}
          onSave={setReview}
          onClose={() => setOpen(false)}
        >
          <Row wrap gap="sm">
            {SHORTCUT_WEEKS.map((count) => (
              <Chip
                key={count}
                label={t('result.inWeeks', { count })}
                onPress={() => setReview(plusDays(today, count * 7)).catch(toast.failed)}
              />
            ))}
            <Chip label={t('result.removeReview')} onPress={() => setReview(null).catch(toast.failed)} />
          </Row>
        </DaySheet>
      )}
    </Card>
  );
}
