import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@domain/dates';
import { reportTitle } from '@domain/reports/naming';
import type { Snapshot } from '@domain/reports/snapshot';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Summary } from '@/components/ListRow';
import { Page, PageBody } from '@/components/Page';
import { ShellContext } from '@/components/page-context';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useSize } from '@/lib/layout';
import { VersionsNotice } from '../../sync/components/VersionsNotice';
import { useReportActions } from '../report-actions.vm';
import type { Report } from '../report-list.vm';
import { ReportPreview } from './ReportPreview';
import { SectionList } from './SectionList';
import { SheetGlyph } from './SheetGlyph';

/** A report as it was issued. It can be shared, copied from, duplicated and deleted, but never edited. */
export function IssuedReport({ report, snapshot }: { report: Report; snapshot: Snapshot }): ReactNode {
  const { t } = useTranslation('reports');
  const isDesktop = useSize() === 'desktop';
  const [copying, setCopying] = useState(false);
  const { share, duplicate, openClient, remove } = useReportActions(report, use(ShellContext).goBack);
  const issuedOn = t('issued.on', { day: formatDay(snapshot.day) });
  const copy: MenuAction = {
    label: t('sections.copyTitle'),
    icon: 'content-copy',
    onPress: () => setCopying(true),
  };

  const sections = <SectionList justification={report.justification} snapshot={snapshot} />;
  const buttons = (
    <Row wrap>
      <Button fill variant="outline" label={duplicate.label} onPress={duplicate.onPress} />
      {share && <Button fill label={share.label} onPress={share.onPress} />}
    </Row>
  );
  const aside = (
    <>
      <Card>
        <Summary leading={<SheetGlyph issued />} title={issuedOn} subtitle={t('issued.frozen')} />
        {buttons}
      </Card>
      <Card title={copy.label}>{sections}</Card>
    </>
  );

  return (
    <Page
      back
      scroll={false}
      width="form"
      title={t('issued.title')}
      subtitle={`${snapshot.client.displayName} · ${formatDay(snapshot.day)}`}
      actions={
        <ActionMenu
          title={reportTitle(report)}
          actions={[...(isDesktop ? [] : [copy]), openClient, remove]}
        />
      }
      aside={isDesktop && aside}
      footer={!isDesktop && buttons}
    >
      <PageBody>
        <VersionsNotice collection="reports" record={report} />
        <ReportPreview report={report} snapshot={snapshot} />
      </PageBody>
      {copying && (
        <Sheet title={copy.label} onClose={() => setCopying(false)}>
          {sections}
        </Sheet>
      )}
    </Page>
  );
}
