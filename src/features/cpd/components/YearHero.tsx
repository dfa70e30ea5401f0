import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hoursInWords } from '@domain/cpd/entries';
import { hasReflection } from '@domain/cpd/standing';
import { yearDates, yearName } from '@domain/cpd/year';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/styles';
import { Hero, HeroChips } from '@/ui-kit/Hero';
import type { CpdLog } from '../log.vm';
import { TargetSheet } from './TargetSheet';
import { YearRing } from './YearRing';

type Props = { log: CpdLog; onChooseYear: (startYear: number) => void };

export function YearHero({ log: { shown, isCurrent, years, shareSummary }, onChooseYear }: Props): ReactNode {
  const { t } = useTranslation('cpd');
  const [adjusting, setAdjusting] = useState(false);
  const { year, rules, hours, interactiveHours, threeYearHours, entries } = shown;
  const target = rules.targetHours;
  const unreflected = entries.filter((entry) => !hasReflection(entry)).length;
  const place = years.findIndex((other) => other.year.startYear === year.startYear);

  function headline(): string {
    if (target === undefined) return t('hero.noTarget');
    if (hours >= target) return t('hero.met');
    return t(isCurrent ? 'hero.toGo' : 'hero.short', { hours: hoursInWords(target - hours) });
  }

  function step(direction: 'previous' | 'next'): ReactNode {
    const to = years[direction === 'previous' ? place + 1 : place - 1]?.year;
    return (
      <View style={!to && styles.spent}>
        <IconButton
          icon={direction === 'previous' ? 'chevron-left' : 'chevron-right'}
          label={t(`hero.${direction}`)}
          color={colors.white}
          disabled={!to}
          onPress={() => to && onChooseYear(to.startYear)}
        />
      </View>
    );
  }

  const chips = [
    interactiveHours < (rules.interactiveHours ?? 0)
      ? t('hero.interactiveOf', { hours: interactiveHours, target: rules.interactiveHours })
      : t('hero.interactive', { hours: interactiveHours }),
    rules.threeYearHours ? t('hero.threeYears', { hours: threeYearHours, target: rules.threeYearHours }) : '',
    unreflected > 0 ? t('hero.reflections', { count: unreflected }) : '',
  ];

  return (
    <Hero style={styles.hero}>
      <Row gap="none">
        <Column fill gap="none">
          <Text variant="item" heading={2} color={colors.white}>
            {t(isCurrent ? 'hero.current' : 'hero.earlier', { name: yearName(year) })}
          </Text>
          <Text variant="caption" color={colors.white}>
            {yearDates(year)}
          </Text>
        </Column>
        {years.length > 1 && (
          <Row gap="none" style={styles.steps}>
            {step('previous')}
            {step('next')}
          </Row>
        )}
      </Row>
      <Row gap="lg">
        <View style={styles.disc}>
          <YearRing size={108} hours={hours} target={target}>
            <Text variant={String(hours).length > 4 ? 'section' : 'page'} allowFontScaling={false}>
              {hours}
            </Text>
            <Text variant="caption" quiet allowFontScaling={false}>
              {target ? t('ofTarget', { target }) : t('unit', { count: hours })}
            </Text>
          </YearRing>
        </View>
        <Column fill gap="sm">
          <Text variant="section" color={colors.white}>
            {headline()}
          </Text>
          <HeroChips labels={chips.filter(Boolean)} />
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button
          fill
          compact
          variant="onHero"
          icon="file-download-outline"
          label={t('hero.summary')}
          onPress={shareSummary}
        />
        <Button
          fill
          compact
          variant="onHero"
          icon="bullseye-arrow"
          label={t('hero.target')}
          name={t('target.title')}
          onPress={() => setAdjusting(true)}
        />
      </Row>
      {adjusting && <TargetSheet onClose={() => setAdjusting(false)} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.lg, justifyContent: 'space-between' },
  steps: { marginRight: -space.md },
  spent: { opacity: 0.4 },
  disc: { padding: space.sm, borderRadius: radius.round, backgroundColor: colors.card },
});
