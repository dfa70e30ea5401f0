import { use, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { takeSnapshot } from '@domain/reports/freeze';
import { ActionMenu } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { PageInsetContext, ShellContext } from '@/components/page-context';
import { SavePill } from '@/components/SavePill';
import { Column, Row } from '@/components/Stack';
import { Awaiting } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useProductsById } from '@/features/catalogue/catalogue.api';
import { ReadableError } from '@/lib/api-error';
import { useSize } from '@/lib/layout';
import { space } from '@/styles';
import { VersionsNotice } from '../../sync/components/VersionsNotice';
import { useCaseFile } from '../case-file.vm';
import { useReportDraft } from '../draft.vm';
import { useExport } from '../export.vm';
import { useReportActions } from '../report-actions.vm';
import type { Report } from '../report-list.vm';
import { AssessmentChoices } from './AssessmentChoices';
import { ClientChoice } from './ClientChoice';
import { EquipmentChoices } from './EquipmentChoices';
import { JustificationCard } from './JustificationCard';
import { LivePreview } from './LivePreview';

/** Side by side when there is room for both. A hidden form stays mounted, so it keeps its place. */
function Panes({ form, preview, both }: { form: ReactNode; preview: ReactNode; both: boolean }): ReactNode {
  return (
    <Row fill align="stretch" gap="xl" style={[use(PageInsetContext), styles.panes]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.form, both && styles.beside, !both && Boolean(preview) && styles.hidden]}
        contentContainerStyle={styles.cards}
      >
        {form}
      </ScrollView>
      {(both || preview) && <Column style={styles.preview}>{preview}</Column>}
    </Row>
  );
}

export function Builder({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { goBack } = use(ShellContext);
  const isDesktop = useSize() === 'desktop';
  const [previewing, setPreviewing] = useState(false);
  const draft = useReportDraft(report);
  const { form } = draft;
  const [assessmentIds, productIds] = useWatch({
    control: form.control,
    name: ['assessmentIds', 'productIds'],
  });
  const { file, pending, trialsMissing, gather } = useCaseFile(report.clientId);
  const products = useProductsById(productIds);
  const snapshot = file && takeSnapshot({ assessmentIds, productIds }, file, products.data ?? []);
  const { openClient, remove } = useReportActions(report, () => {
    draft.abandon();
    goBack();
  });
  const exporting = useExport(async () => {
    // A report must never be issued without equipment that was chosen for it.
    if (!products.data) throw new ReadableError(t('export.notLoaded'));
    return { file: await gather(), draft: await draft.save(), products: products.data };
  });

  function togglePreview(): void {
    Keyboard.dismiss();
    setPreviewing(!previewing);
  }

  const failure = exporting.failure !== undefined && (
    <Notice tone="severe" title={t('export.kept')} text={exporting.failure} />
  );
  const exportButton = (
    <Button
      fill={!isDesktop}
      compact={isDesktop}
      icon={isDesktop ? 'tray-arrow-up' : undefined}
      label={t('export.action')}
      disabled={!file}
      onPress={exporting.run}
    />
  );
  const footer = (
    <>
      {failure}
      <Row wrap>
        <Button
          fill
          variant="outline"
          label={t(previewing ? 'common:edit' : 'builder.preview')}
          onPress={togglePreview}
        />
        {exportButton}
      </Row>
    </>
  );
  const cards = file && snapshot && (
    <Column gap="lg" style={exporting.busy && styles.held}>
      <VersionsNotice collection="reports" record={report} />
      <ClientChoice draft={draft} client={file.client} readOnly={exporting.busy} />
      <AssessmentChoices control={form.control} file={file} />
      <EquipmentChoices
        control={form.control}
        products={products}
        snapshot={snapshot}
        trialsMissing={trialsMissing}
      />
      <JustificationCard form={form} snapshot={snapshot} readOnly={exporting.busy} />
      <Text variant="caption" quiet center>
        {t('export.note')}
      </Text>
    </Column>
  );

  return (
    <Page
      back={previewing && !isDesktop ? togglePreview : true}
      scroll={false}
      width={isDesktop ? 'full' : 'form'}
      title={t('builder.title')}
      subtitle={file?.client.displayName}
      actions={
        <>
          <SavePill store={draft.saveState} />
          {isDesktop && exportButton}
          <ActionMenu title={t('builder.title')} actions={[openClient, remove]} />
        </>
      }
      toolbar={isDesktop && failure}
      footer={!isDesktop && footer}
    >
      <Panes
        both={isDesktop}
        form={cards ?? <Awaiting query={pending} />}
        preview={
          (isDesktop || previewing) &&
          snapshot && <LivePreview report={report} control={form.control} snapshot={snapshot} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  panes: { paddingBottom: 0 },
  form: { flex: 1 },
  beside: { maxWidth: 720 },
  hidden: { display: 'none' },
  cards: { paddingBottom: space.xl },
  held: { pointerEvents: 'none' },
  preview: { flex: 1.15, paddingBottom: space.lg },
});
