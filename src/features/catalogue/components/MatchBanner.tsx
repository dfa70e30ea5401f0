import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MEASURES } from '@domain/clients/measures';
import { NEEDS_TAGS } from '@domain/terms';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { useToday } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { colors, space } from '@/styles';
import { FIT_MEASURES, measureText, type Match } from '../match.vm';
import { CriteriaSheet } from './CriteriaSheet';

/** Names the client, with a chip for each thing that equipment is matched on. */
export function MatchBanner({ match, onStop }: { match: Match; onStop: () => void }): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'match' });
  const today = useToday();
  const isPhone = useSize() === 'phone';
  const [changing, setChanging] = useState(false);
  const { needsTags } = match.criteria;

  const chip = (label: string, icon?: IconName): ReactNode => (
    <Chip
      key={label}
      icon={icon}
      label={label}
      name={icon === 'plus' ? label : t('change', { name: label })}
      onPress={() => setChanging(true)}
    />
  );
  const chips = (
    <Row wrap={!isPhone} gap="sm" style={isPhone && styles.strip}>
      {FIT_MEASURES.map((measure) => {
        const text = measureText(match, measure, today);
        return text
          ? chip(text)
          : chip(t('notMeasured', { label: MEASURES[measure].label.toLowerCase() }), 'plus');
      })}
      {needsTags.map((tag) => chip(NEEDS_TAGS[tag]))}
      {needsTags.length === 0 && chip(t('addNeeds'), 'plus')}
    </Row>
  );
  return (
    <>
      <Notice
        icon="account-check-outline"
        title={t('title', { name: match.name })}
        text={t(match.isChanged ? 'hintChanged' : 'hint')}
        action={<IconButton icon="close" label={t('stop')} color={colors.teal} onPress={onStop} />}
      />
      {isPhone ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
      {changing && <CriteriaSheet match={match} onClose={() => setChanging(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.xl },
  strip: { paddingHorizontal: space.xl },
});
