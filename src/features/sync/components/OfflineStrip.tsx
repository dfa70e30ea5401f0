import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, tones } from '@/styles';
import { Bar } from '@/ui-kit/Progress';
import { joinDetails } from '@domain/text';
import { useSyncSummary } from '../status.vm';

/** A band across the top of every page while something about sync is out of the ordinary. */
export function OfflineStrip({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('sync');
  const { headlines, progress, incomplete, clockIsOff, nearlyFull } = useSyncSummary();
  const [first] = headlines;
  // A save that is on its way is not news, and a strip that came and went would move the page under a finger.
  const isOrdinary = first.tone === 'brand' && progress === null;
  if (isOrdinary && !clockIsOff) return null;

  const { text, fill } = tones[isOrdinary ? 'caution' : first.tone];
  const words = [
    ...(isOrdinary ? [] : headlines.map(({ label }) => label)),
    progress !== null && `${Math.round(progress * 100)}%`,
    !isOrdinary && progress === null && incomplete && t('incomplete'),
    nearlyFull && t('nearlyFull.short'),
    clockIsOff && t('clock.short'),
  ];
  return (
    <View aria-live={progress === null ? 'polite' : 'off'} style={{ backgroundColor: fill }}>
      <Touchable onPress={onPress} style={styles.strip}>
        <Icon name={isOrdinary ? 'clock-alert-outline' : first.icon} size={20} color={text} />
        <Text variant="caption" strong color={text} style={styles.words}>
          {joinDetails(...words)}
        </Text>
        <Icon name="chevron-right" size={18} color={text} />
      </Touchable>
      {progress !== null && <Bar fraction={progress} label={t('status.downloading')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 44,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  words: { flexShrink: 1 },
});
