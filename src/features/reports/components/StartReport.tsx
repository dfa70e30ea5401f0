import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportTitle } from '@domain/reports/naming';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows, Summary } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Column, Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { Skeleton } from '@/components/state/Skeleton';
import { Text } from '@/components/Text';
import { ProductImage } from '@/features/catalogue/components/ProductImage';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import { relativeDay, useToday } from '@/lib/clock';
import { colors } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { useNewReport, type Origin } from '../new-report.vm';
import { SheetGlyph } from './SheetGlyph';

/** Asks only what it must: who the report is for, and whether to use a draft that is already open. */
export function StartReport({ from }: { from: Origin }): ReactNode {
  const { t } = useTranslation('reports');
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const { pending, opening, failure, subject, product, client, drafts, open } = useNewReport(from);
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
        <Hero>
          <Row gap="lg">
            {product ? (
              <ProductImage product={product} size={96} />
            ) : (
              <IconTile icon="file-document-edit-outline" tone="brand" size={64} />
            )}
            <Column fill gap="xs">
              <Text variant="section" color={colors.white}>
                {subject ?? client?.displayName ?? t('start.who')}
              </Text>
              <Text variant="caption" color={colors.white}>
                {t(product ? 'start.productBody' : 'start.whoBody')}
              </Text>
            </Column>
          </Row>
        </Hero>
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
    <Page
      back
      width="form"
      title={t(from.productId ? 'start.addTitle' : 'new')}
      subtitle={drafts.length > 0 ? undefined : subject}
    >
      {failure !== undefined && <Notice tone="severe" text={failure} />}
      {choices()}
      {choosing && <ClientPicker onClose={() => setChoosing(false)} onChoose={({ id }) => open(id)} />}
    </Page>
  );
}
