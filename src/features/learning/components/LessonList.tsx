import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Course } from '@domain/learning/course';
import { isLessonDone } from '@domain/learning/progress';
import { Icon } from '@/components/Icon';
import { Summary } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/styles';
import { joinDetails } from '@domain/text';

function Marker({ number, done, current }: { number: number; done: boolean; current: boolean }): ReactNode {
  return (
    <View aria-hidden style={[styles.marker, current && styles.currentMarker, done && styles.doneMarker]}>
      {done ? (
        <Icon name="check" size={20} color={colors.white} />
      ) : (
        <Text strong allowFontScaling={false} color={current ? colors.teal : colors.quiet}>
          {number}
        </Text>
      )}
    </View>
  );
}

type Props = { course: Course; currentId?: string; currentLabel: string; onOpen: (lessonId: string) => void };

export function LessonList({ course, currentId, currentLabel, onOpen }: Props): ReactNode {
  const { t } = useTranslation('learning');
  return (
    <View style={styles.list}>
      {course.lessons.map(({ id, title, minutes }, place) => {
        const done = isLessonDone(course, id);
        const current = id === currentId;
        const notes = [t('minutes', { count: minutes }), done && t('lesson.done'), current && currentLabel];
        return (
          <Touchable
            key={id}
            aria-current={current}
            onPress={() => onOpen(id)}
            style={[styles.row, current && styles.currentRow]}
            hoverStyle={!current && styles.hovered}
          >
            <Summary
              title={title}
              subtitle={joinDetails(...notes)}
              leading={<Marker number={place + 1} done={done} current={current} />}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.sm, marginBottom: -space.sm },
  row: { paddingHorizontal: 10, paddingVertical: space.md, borderRadius: radius.field },
  currentRow: { backgroundColor: colors.tealTint },
  hovered: { backgroundColor: colors.tealMist },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  currentMarker: { borderColor: colors.teal },
  doneMarker: { borderColor: colors.teal, backgroundColor: colors.teal },
});
