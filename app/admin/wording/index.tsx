import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS, type StandardTool } from '@domain/assessments/instrument';
import { INSTRUMENTS } from '@domain/assessments/instruments';
import type { Wording } from '@domain/assessments/wording';
import { Card } from '@/components/Card';
import { Submit } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { Awaiting } from '@/components/state/Loaded';
import { Tabs } from '@/components/Tabs';
import { Text } from '@/components/Text';
import { useAdminRecord } from '@/features/admin/admin.api';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { ItemWordingCard } from '@/features/wording/components/ItemWordingCard';
import { useWordingForm } from '@/features/wording/wording.vm';
import type { ScreenProps } from '@/lib/routes';

// Purpose T comes first, as it is the one whose own text the app most lacks.
const ORDER: StandardTool[] = ['purpose_t', 'braden', 'waterlow', 'fim', 'bmi'];

type Frame = Omit<ComponentProps<typeof ConsolePage>, 'children'>;

function Editor({ tool, wording, frame }: { tool: StandardTool; wording: Wording; frame: Frame }): ReactNode {
  const { t } = useTranslation('assessments');
  const form = useWordingForm(tool, wording[tool]);
  const { items, source } = INSTRUMENTS[tool];
  return (
    <ConsolePage {...frame} footer={<Submit long form={form} label={t('wording.save')} />}>
      <Card>
        <TextField
          optional
          control={form.control}
          name="notice"
          label={t('wording.notice')}
          hint={t('wording.noticeHint', { source })}
        />
      </Card>
      <Text quiet>{t('wording.blank')}</Text>
      {items.map((item, place) => (
        <ItemWordingCard key={item.key} control={form.control} item={item} place={place} />
      ))}
    </ConsolePage>
  );
}

export function AdminWording({ route, navigation }: ScreenProps<'AdminWording'>): ReactNode {
  const { t } = useTranslation('assessments');
  const wording = useAdminRecord<Wording>('/wording');
  const tool = ORDER.find((known) => known === route.params?.tool) ?? 'purpose_t';
  const options = ORDER.map((value) => ({ value, label: TOOLS[value] }));
  const frame: Frame = {
    section: 'AdminWording',
    title: t('wording.title'),
    subtitle: t('wording.subtitle'),
    toolbar: (
      <Tabs
        label={t('wording.instrument')}
        options={options}
        value={tool}
        onChange={(next) => navigation.setParams({ tool: next })}
      />
    ),
  };
  if (wording.data) return <Editor key={tool} tool={tool} wording={wording.data} frame={frame} />;
  return (
    <ConsolePage {...frame}>
      <Awaiting query={wording} />
    </ConsolePage>
  );
}
