import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { COLLECTIONS, isFinal, type Collection, type Stored } from '@domain/records/collections';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { EmptyView } from '@/components/state/EmptyView';
import { Loaded } from '@/components/state/Loaded';
import { VersionCard } from '@/features/sync/components/VersionCard';
import { describe } from '@/features/sync/describe';
import { useVersions } from '@/features/sync/versions.vm';
import type { ScreenProps } from '@/lib/routes';
import { useRecord } from '@/lib/sync';

function OtherVersions({ collection, current }: { collection: Collection; current: Stored }): ReactNode {
  const { t } = useTranslation('sync', { keyPrefix: 'versions' });
  const { others, keepCurrent, restore } = useVersions(collection, current);
  return (
    <Page
      back
      width="form"
      title={t('title')}
      subtitle={describe(collection, current).title}
      footer={current.conflict && others.data && <Button label={t('keep')} onPress={keepCurrent} />}
    >
      <Loaded query={others}>
        {(versions) =>
          versions.length === 0 ? (
            <EmptyView icon="history" title={t('none')} body={t('noneBody')} />
          ) : (
            <>
              <Notice text={t(isFinal(current) ? 'explainFinal' : 'explain')} />
              {versions.map((version) => (
                <VersionCard
                  key={version.writeId}
                  {...{ collection, version, current }}
                  onRestore={() => restore(version)}
                />
              ))}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}

export default function Versions({ route: { params } }: ScreenProps<'Versions'>): ReactNode {
  const { t } = useTranslation('sync');
  const collection = COLLECTIONS.find((known) => known === params.collection) ?? 'clients';
  const record = useRecord(collection, params.recordId);
  if (record.data) return <OtherVersions collection={collection} current={record.data} />;
  return <LoadingPage width="form" title={t('versions.title')} query={record} />;
}
