import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportTitle } from '@domain/reports/naming';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows, Summary } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Skeleton } from '@/components/state/Skeleton';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import { relativeDay, useToday } from '@/lib/clock';
import { useNewReport, type Origin } from '../new-report.vm';
import { SheetGlyph } from './SheetGlyph';

/** Asks only what it must: who the report is for, and whether to use a draft that is already open. */
export function StartReport({ from }: { from: Origin }): ReactNode {
  const { t } = useTranslation('reports');
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const { pending, opening, failure, subject, client, drafts, open } = useNewReport(from);
  const startFresh = (): void => (client ? open(client.id) : setChoosing(true));

  function choices(): ReactNode {
    if (pending) return <Awaiting query={pending} />;
    if (opening) return <Skeleton />;
    if (!client && drafts.length === 0) {
      const action = { label: t('start.chooseClient'), onPress: startFresh };
      return (
        <EmptyView
          icon="file-account-outline"
          title={t('start.who')}
          body={t('start.whoBody')}
          action={action}
        />
      );
    }
    return (
      <>
        <Card onPress={startFresh}>
          <Summary
            leading={<IconTile icon="plus" size={52} />}
            title={t('start.fresh')}
            subtitle={client ? t('start.freshFor', { name: client.displayName }) : t('start.freshAnyone')}
            trailing={<Icon name="chevron-right" />}
          />
        </Card>
        {drafts.length > 0 && (
          <Card title={t(subject ? 'start.joinDraft' : 'start.continueDraft')}>
            <Rows>
              {drafts.map(({ id, report, clientName }) => (
                <ListRow
                  key={id}
                  leading={<SheetGlyph issued={false} />}
                  title={clientName}
                  subtitle={`${reportTitle(report)} · ${t('card.edited', { day: relativeDay(report.updatedAt, today) })}`}
                  onPress={() => open(report)}
                />
              ))}
            </Rows>
          </Card>
        )}
      </>
    );
  }

  return (
    <Page back width="form" title={t(from.productId ? 'start.addTitle' : 'new')} subtitle={subject}>
      {failure !== undefined && <Notice tone="severe" text={failure} />}
      {choices()}
      {choosing && (
        <ClientPicker
          onClose={() => setChoosing(false)}
          onChoose={({ id }) => {
            setChoosing(false);
            open(id);
          }}
        />
      )}
    </Page>
  );
}
