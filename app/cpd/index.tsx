import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Loaded } from '@/components/state/Loaded';
import { LogView } from '@/features/cpd/components/LogView';
import type { ScreenProps } from '@/lib/routes';
import { useRecords } from '@/lib/sync';

export default function Cpd({ navigation, route }: ScreenProps<'Cpd'>): ReactNode {
  const { t } = useTranslation('cpd');
  const scroller = useRef<ScrollView>(null);

  function chooseYear(startYear: number): void {
    navigation.setParams({ year: String(startYear) });
    scroller.current?.scrollTo({ y: 0 });
  }

  return (
    <Page
      title={t('title')}
      scrollRef={scroller}
      actions={
        <Button compact icon="plus" label={t('add')} onPress={() => navigation.navigate('CpdEntry')} />
      }
    >
      <Loaded query={useRecords('cpd')}>
        {(entries) => <LogView entries={entries} year={route.params?.year} onChooseYear={chooseYear} />}
      </Loaded>
    </Page>
  );
}
