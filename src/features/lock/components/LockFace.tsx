import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page } from '@/components/Page';
import { Column } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Logo } from '@/ui-kit/Logo';

type Props = { title: string; body?: string; children?: ReactNode };

export function LockFace({ title, body, children }: Props): ReactNode {
  return (
    <View role="main" style={StyleSheet.absoluteFill}>
      <Page>
        <Column justify="center" style={styles.face}>
          <Column align="center">
            <Logo />
          </Column>
          <View>
            <EmptyView icon="fingerprint" title={title} body={body} />
          </View>
          {children}
        </Column>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, width: '100%', maxWidth: 380, alignSelf: 'center' },
});
