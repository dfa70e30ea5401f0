import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '@/styles';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size={17} color={colors.danger} />
      <Text variant="caption" strong color={colors.danger}>
        {message}
      </Text>
    </Row>
  );
}

type Props = { label: string; hint?: string; optional?: boolean; error?: string; children: ReactNode };

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, optional, error, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Column style={styles.field}>
      <Text strong>
        {label}
        {optional && <Text variant="caption" quiet>{`  ${t('form.optional')}`}</Text>}
      </Text>
      {children}
      <FieldError message={error} />
      {!error && hint ? (
        <Text variant="caption" quiet>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
