import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { isVerifiedDealer } from '@domain/accounts/user';
import { trialTitle } from '@domain/trials/terms';
import type { Trial, TrialAnswer } from '@domain/trials/trial';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { Grid } from '@/components/Grid';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { useSize } from '@/lib/layout';
import { useMe } from '@/lib/me';
import { useTrial, useTrialWriter } from '../trials.api';
import { AnswerSheet } from './AnswerSheet';
import { SharedDetails } from './SharedDetails';
import { TrialLinks } from './TrialLinks';
import { TrialProgress } from './TrialProgress';

function WithdrawButton({ trial }: { trial: Trial }): ReactNode {
  const { t } = useTranslation('trials');
  const { withdraw } = useTrialWriter();
  async function ask(): Promise<void> {
    const body = t('detail.withdrawBody', { name: trial.dealerName });
    if (
      await confirm({
        title: t('detail.withdrawTitle'),
        body,
        action: t('detail.withdraw'),
        destructive: true,
      })
    )
      await withdraw(trial.id);
  }
  return <Button variant="dangerOutline" label={t('detail.withdraw')} onPress={ask} />;
}

export function TrialDetail({ trialId }: { trialId: string }): ReactNode {
  const { t } = useTranslation('trials');
  const me = useMe();
  const back = useSize() !== 'desktop';
  const query = useTrial(trialId);
  const [answering, setAnswering] = useState<TrialAnswer['status']>();

  const trial = query.data;
  const asked = trial?.userId === me.id;
  const answers = isVerifiedDealer(me) && trial?.dealerId === me.dealerId;
  // A request that was fetched before a revocation must not stay on screen after it.
  if (!trial || !(asked || answers)) {
    return <LoadingPage back={back} title={t('detail.title')} query={query} />;
  }

  const isOpen = trial.status !== 'closed';
  const labels = {
    acknowledged: t(trial.status === 'sent' ? 'answer.acknowledge' : 'answer.update'),
    closed: t('answer.close'),
  };
  const footer = answers && isOpen && (
    <Row wrap gap="sm">
      <Button fill variant="outline" label={labels.closed} onPress={() => setAnswering('closed')} />
      <Button fill label={labels.acknowledged} onPress={() => setAnswering('acknowledged')} />
    </Row>
  );
  return (
    <Page
      back={back}
      title={trialTitle(trial)}
      subtitle={
        asked ? t('detail.to', { name: trial.dealerName }) : t('detail.from', { name: trial.requester.name })
      }
      footer={footer}
    >
      <TrialProgress trial={trial} answers={answers} />
      <Grid min={300} most={2} gap="lg" ragged>
        <Card title={t(asked ? 'detail.shared' : 'detail.received')}>
          <SharedDetails shared={trial} />
          {trial.detailsRemoved && <Notice tone="neutral" icon="eraser" text={t('facts.removed')} />}
        </Card>
        <Column gap="lg">
          <TrialLinks trial={trial} answers={!asked} />
          {asked && isOpen && <WithdrawButton trial={trial} />}
        </Column>
      </Grid>
      {answering && (
        <AnswerSheet
          trial={trial}
          status={answering}
          title={labels[answering]}
          onClose={() => setAnswering(undefined)}
        />
      )}
    </Page>
  );
}
