import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { colors, radius, shadows, space } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { Cover } from './Cover';

type Props = {
  coverUrl: string | null;
  icon: IconName;
  eyebrow: string;
  title?: string;
  text: string;
  children?: ReactNode;
};

/** A hero with its subject's cover beside the words. A phone has room only for the words. */
export function CoverHero({ coverUrl, icon, eyebrow, title, text, children }: Props): ReactNode {
  const isPhone = useSize() === 'phone';
  return (
    <Hero style={!isPhone && styles.wide}>
      <Column fill={!isPhone} gap={isPhone ? 'md' : 'lg'}>
        <Column gap="xs">
          <Text variant="caption" strong color={colors.white}>
            {eyebrow}
          </Text>
          {title !== undefined && (
            <Text variant={isPhone ? 'section' : 'page'} heading={2} color={colors.white}>
              {title}
            </Text>
          )}
          <Text color={colors.white} style={!title && !isPhone && styles.lead}>
            {text}
          </Text>
        </Column>
        {children}
      </Column>
      {!isPhone && <Cover url={coverUrl} icon={icon} style={styles.cover} />}
    </Hero>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'center', gap: space.xxl, paddingLeft: space.xxl },
  lead: { fontSize: 17, lineHeight: 26 },
  cover: { width: '37%', borderRadius: radius.button, boxShadow: shadows.floating },
});
