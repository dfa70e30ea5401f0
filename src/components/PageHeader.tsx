import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSize } from '@/lib/layout';
import { space } from '@/styles';
import { IconButton } from './IconButton';
import { ShellContext } from './page-context';
import { Column, Row } from './Stack';
import { Text } from './Text';

export type PageHeaderProps = {
  /** Leave it out when the content opens with a `Hero`. */
  title?: string;
  subtitle?: string;
  /** Shows the back arrow in place of the tab bar. A function replaces what the arrow does. */
  back?: boolean | (() => void);
  actions?: ReactNode;
};

export function PageHeader({ title, subtitle, back, actions }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = use(ShellContext);
  const isPhone = useSize() === 'phone';
  return (
    <Row gap="sm" style={styles.header}>
      {back && (
        <View style={styles.back}>
          <IconButton icon="arrow-left" label={t('back')} onPress={back === true ? goBack : back} />
        </View>
      )}
      <Column fill gap="none">
        <Text variant={back && isPhone ? 'section' : 'page'} heading={1} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant={isPhone ? 'caption' : 'body'} quiet numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48 },
  back: { marginLeft: -10, marginRight: -space.xs },
});
