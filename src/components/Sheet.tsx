import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSize } from '@/lib/layout';
import { space } from '@/styles';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  title: string;
  onClose: () => void;
  /** Stays above the scrolling content, as a search field should. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  width?: number;
  children: ReactNode;
};

/** A bottom sheet on phones and a centred dialog on larger screens. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, toolbar, footer, width, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isPhone = useSize() === 'phone';
  const content = (
    <>
      <Row style={styles.header}>
        <Text variant="section" heading={2} fill>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </Row>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer && (
        <Row wrap style={styles.footer}>
          {footer}
        </Row>
      )}
    </>
  );
  if (isPhone)
    return (
      <BottomSheet label={title} onClose={onClose}>
        {content}
      </BottomSheet>
    );
  return (
    <Overlay label={title} onClose={onClose} width={width}>
      {content}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.xl, paddingRight: space.md, paddingTop: space.md, paddingBottom: space.xs },
  toolbar: { paddingHorizontal: space.xl, paddingBottom: space.sm },
  body: { gap: space.md, padding: space.xl, paddingTop: space.sm },
  footer: { padding: space.xl, paddingTop: space.sm },
});
