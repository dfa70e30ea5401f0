import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/Page';
import { PageHeader, type PageHeaderProps } from '@/components/PageHeader';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSize } from '@/lib/layout';
import { colors, space } from '@/styles';
import { BrandBanner, Pitch } from './Pitch';

type Props = PageHeaderProps & {
  /** Shows the pitch on small screens too. */ pitch?: boolean;
  children: ReactNode;
};

/** The frame of every screen outside the main navigation. */
export function AuthFrame({ pitch, subtitle, children, ...header }: Props): ReactNode {
  const isDesktop = useSize() === 'desktop';
  const brand = pitch ? <Pitch /> : <BrandBanner />;
  return (
    <View role="main" style={styles.frame}>
      {isDesktop && (
        <View style={styles.side}>
          <Pitch large />
        </View>
      )}
      <Page>
        <Column gap="xl" justify="center" style={styles.form}>
          {!isDesktop && brand}
          <Column gap="none">
            <PageHeader {...header} />
            <Text quiet>{subtitle}</Text>
          </Column>
          {children}
        </Column>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  side: { width: '52%', padding: space.xl, paddingRight: 0 },
  form: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center' },
});
