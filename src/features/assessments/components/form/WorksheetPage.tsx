import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Answers } from '@domain/assessments/instrument';
import { instrumentOf } from '@domain/assessments/instruments';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAction } from '@/components/use-action';
import { useWording } from '@/features/wording/wording.api';
import { useSize } from '@/lib/layout';
import { useAnswerKeys } from '../../answer-keys';
import type { Opening } from '../../opening.vm';
import { useWorksheetState, WorksheetContext, type Worksheet } from '../../worksheet.store';
import { Anchor } from './Anchor';
import { Closing } from './Closing';
import { OutcomeScale } from './OutcomeScale';
import { Outstanding } from './Outstanding';
import { RunningScore } from './RunningScore';
import { Sections } from './Sections';
import { Steps } from './Steps';
import { useFollowing } from './use-following';

function Complete({ run, busy }: { run: () => void; busy: boolean }): ReactNode {
  const { t } = useTranslation('assessments');
  const ready = useWorksheetState(({ evaluation }) => evaluation.outcome !== null);
  return <Button fill label={t('form.complete')} disabled={!ready} busy={busy} onPress={run} />;
}

type Props = {
  opening: Opening;
  worksheet: Worksheet;
  subtitle?: string;
  actions?: ReactNode;
  onRecord?: Answers;
  onComplete: () => unknown;
  onSaveDraft?: () => unknown;
  /** Comes before the first item. */
  children: ReactNode;
};

/** The form of every tool. The running score is docked under it, or stands beside it on a desktop. */
export function WorksheetPage({
  opening,
  worksheet,
  onRecord,
  onComplete,
  onSaveDraft,
  children,
  ...header
}: Props): ReactNode {
  const { t } = useTranslation('assessments');
  const isDesktop = useSize() === 'desktop';
  const instrument = instrumentOf(opening.subject, useWording());
  const { scroller, content, anchor } = useFollowing(worksheet);
  const completion = useAction(onComplete);
  useAnswerKeys(worksheet, completion.run);

  const score = (
    <>
      <RunningScore instrument={instrument} roomy={isDesktop} />
      <Row wrap gap="sm">
        {onSaveDraft && <Button fill variant="outline" label={t('form.saveDraft')} onPress={onSaveDraft} />}
        <Complete {...completion} />
      </Row>
    </>
  );
  const outstanding = <Outstanding instrument={instrument} />;
  const aside = (
    <>
      <Card title={t('running.title')} gap="lg">
        {score}
      </Card>
      {outstanding}
      {Platform.OS === 'web' && (
        <Text variant="caption" quiet>
          {t('running.keys')}
        </Text>
      )}
    </>
  );
  return (
    <WorksheetContext value={worksheet}>
      <Page
        {...header}
        back
        width="form"
        title={instrument.title}
        toolbar={<Steps />}
        scrollRef={scroller}
        footer={!isDesktop && score}
        aside={isDesktop && aside}
      >
        <Anchor ref={content} label={instrument.title}>
          {children}
          {instrument.caveat !== undefined && (
            <Text variant="caption" quiet>
              {instrument.caveat}
            </Text>
          )}
          <Sections
            instrument={instrument}
            lastTime={opening.lastTime}
            onRecord={onRecord}
            keyed={isDesktop}
            anchor={anchor}
          />
          <Anchor ref={anchor(null)} label={t('form.end')}>
            {!isDesktop && outstanding}
            {!isDesktop && <OutcomeScale instrument={instrument} />}
            <Closing instrument={instrument} />
          </Anchor>
        </Anchor>
      </Page>
    </WorksheetContext>
  );
}
