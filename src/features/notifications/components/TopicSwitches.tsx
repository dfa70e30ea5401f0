import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { keysOf, TOPICS } from '@domain/terms';
import { IconTile } from '@/components/IconTile';
import { Rows } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { TOPIC_ICONS } from '../topic-icons';
import { useTopics } from '../topics.vm';

export function TopicSwitches({ icons = true }: { icons?: boolean }): ReactNode {
  const { t } = useTranslation('notifications');
  const { chosen, choose } = useTopics();
  return (
    <Rows>
      {keysOf(TOPICS).map((topic) => (
        <SwitchRow
          key={topic}
          label={TOPICS[topic]}
          detail={t(`topics.${topic}`)}
          leading={icons && <IconTile icon={TOPIC_ICONS[topic]} tone="brand" />}
          value={chosen.includes(topic)}
          onChange={(on) => choose(topic, on)}
        />
      ))}
    </Rows>
  );
}
