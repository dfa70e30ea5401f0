import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { Logo } from '@/ui-kit/Logo';

type Props = { title: string; body?: string; children?: ReactNode };

export function LockFace({ title, body, children }: Props): ReactNode {
  return (
    <View role="main" style={StyleSheet.absoluteFill}>
      <Page>
        <Column justify="center" style={styles.face}>
          <Hero style={styles.hero}>
            <Logo color={colors.white} />
            <View style={styles.ring}>
              <View style={styles.ring}>
                <View style={styles.disc}>
                  <Icon name="fingerprint" size={52} color={colors.teal} />
                </View>
              </View>
            </View>
            <Column gap="xs">
              <Text variant="section" center heading={2} color={colors.white}>
                {title}
              </Text>
              <Text center color={colors.white}>
                {body}
              </Text>
            </Column>
          </Hero>
          {children}
        </Column>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, width: '100%', maxWidth: 380, alignSelf: 'center' },
  hero: { alignItems: 'center', gap: space.xl, paddingVertical: space.xxl, marginBottom: space.xs },
  ring: { padding: space.lg, borderRadius: radius.round, backgroundColor: 'rgba(255, 255, 255, 0.1)' },
  disc: { padding: space.lg, borderRadius: radius.round, backgroundColor: colors.card },
});
