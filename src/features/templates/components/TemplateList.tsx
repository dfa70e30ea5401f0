import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STARTER_TEMPLATES } from '@domain/assessments/starters';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/confirm';
import { Rows } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { toast } from '@/components/toast';
import type { Start } from '@/features/assessments/start.vm';
import { useSize } from '@/lib/layout';
import { useAppNavigation } from '@/lib/routes';
import { useRecordWriter } from '@/lib/sync';
import { useTemplates, type ListedTemplate } from '../templates.api';
import { TemplateRow } from './TemplateRow';

type Props = { onStart: (start: Start) => void };

function TemplateActions({
  template: { id, title: name },
  onStart,
}: Props & { template: ListedTemplate }): ReactNode {
  const { t } = useTranslation(['templates', 'common']);
  const navigation = useAppNavigation();
  const isPhone = useSize() === 'phone';
  const { remove } = useRecordWriter();
  const isStarter = STARTER_TEMPLATES.has(id);

  async function discard(): Promise<void> {
    const question = {
      title: t('list.deleteTitle', { name }),
      body: t('list.deleteBody'),
      action: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await remove('templates', id);
    toast.done(t('list.deleted'));
  }

  const forAny: MenuAction[] = [
    {
      label: t('list.forClient'),
      icon: 'account-outline',
      onPress: () => onStart({ tool: 'custom', templateId: id }),
    },
    {
      label: t('list.copy'),
      detail: t('list.copyDetail'),
      icon: 'content-copy',
      onPress: () => navigation.navigate('NewTemplate', { from: id }),
    },
  ];
  const forOwn: MenuAction[] = [
    {
      label: t('common:edit'),
      detail: t('list.editDetail'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditTemplate', { templateId: id }),
    },
    { label: t('common:delete'), icon: 'trash-can-outline', destructive: true, onPress: discard },
  ];
  return (
    <>
      {isStarter && !isPhone && <Pill label={t('list.starter')} />}
      <ActionMenu
        title={name}
        label={t('list.actions', { name })}
        actions={isStarter ? forAny : [...forAny, ...forOwn]}
      />
    </>
  );
}

export function TemplateList({ onStart }: Props): ReactNode {
  const { t } = useTranslation('templates');
  const navigation = useAppNavigation();
  const templates = useTemplates();
  const add = (
    <Button
      variant="text"
      icon="plus"
      label={t('list.add')}
      name={t('new')}
      onPress={() => navigation.navigate('NewTemplate')}
    />
  );
  return (
    <Section title={t('list.title')} action={add}>
      <Card>
        <Rows>
          {templates.map((template) => (
            <TemplateRow
              key={template.id}
              template={template}
              trailing={<TemplateActions template={template} onStart={onStart} />}
            />
          ))}
        </Rows>
      </Card>
    </Section>
  );
}
