import { StackActions, useLinkBuilder, useLinkProps } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSize } from '@/lib/layout';
import { colors, radius, space, tones, TOUCH_TARGET } from '@/styles';
import { useWaiting } from '../admin.api';

const SECTIONS = [
  'Admin',
  'AdminProducts',
  'AdminDealers',
  'AdminCourses',
  'AdminWebinars',
  'AdminAnnouncements',
  'AdminVerification',
  'AdminDeletions',
  'AdminWording',
  'AdminLog',
] as const;
export type ConsoleSection = (typeof SECTIONS)[number];

/** Leaves the end of the link before in view, as a sign that the strip scrolls. */
const PEEK = 72;

type LinkProps = Pick<ViewProps, 'onLayout'> & { to: ConsoleSection; isCurrent: boolean; waiting?: number };

function SectionLink({ to, isCurrent, waiting, onLayout }: LinkProps): ReactNode {
  const { t } = useTranslation('admin');
  const link = useLinkProps({ href: useLinkBuilder().buildHref(to), action: StackActions.push(to) });
  const label = t(`sections.${to}`);
  return (
    <Touchable
      {...link}
      aria-label={waiting ? t('sections.withWaiting', { label, count: waiting }) : label}
      aria-current={isCurrent ? 'page' : undefined}
      onLayout={onLayout}
      style={[styles.link, isCurrent && styles.current]}
      hoverStyle={!isCurrent && styles.hovered}
    >
      <Text strong color={isCurrent ? colors.teal : colors.quiet} style={styles.label}>
        {label}
      </Text>
      {waiting ? (
        <Text variant="caption" strong center color={tones.caution.text} style={styles.count}>
          {waiting}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function ConsoleNav({ current }: { current: ConsoleSection }): ReactNode {
  const { t } = useTranslation('admin');
  const isDesktop = useSize() === 'desktop';
  const strip = useRef<ScrollView>(null);
  const { data } = useWaiting();
  const waiting: Partial<Record<ConsoleSection, number>> = {
    AdminVerification: data?.verifications,
    AdminDeletions: data?.deletions,
  };
  const bringIntoView: ViewProps['onLayout'] = ({ nativeEvent }) =>
    strip.current?.scrollTo({ x: nativeEvent.layout.x - PEEK, animated: false });

  const links = (
    <Row gap="xs" wrap={isDesktop} style={[styles.links, isDesktop && styles.centred]}>
      {SECTIONS.map((to) => (
        <SectionLink
          key={to}
          to={to}
          isCurrent={to === current}
          waiting={waiting[to]}
          onLayout={to === current ? bringIntoView : undefined}
        />
      ))}
    </Row>
  );
  return (
    <View role="navigation" aria-label={t('sections.label')} style={styles.bar}>
      {isDesktop ? (
        links
      ) : (
        <ScrollView ref={strip} horizontal>
          {links}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.hairline, backgroundColor: colors.card },
  links: { paddingHorizontal: space.md, paddingVertical: space.sm },
  centred: {
    width: '100%',
    maxWidth: 1228,
    alignSelf: 'center',
    paddingHorizontal: 24,
    paddingVertical: space.md,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 11,
    borderRadius: radius.field,
  },
  label: { fontSize: 14 },
  current: { backgroundColor: colors.tealTint },
  hovered: { backgroundColor: colors.tealMist },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: tones.caution.fill,
  },
});
