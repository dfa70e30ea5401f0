import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isUpload } from '@domain/learning/fields';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/use-zod-form';
import { Column, Row } from '@/components/Stack';
import { UploadField } from '@/features/admin/components/UploadField';

/** A video that is either uploaded or named by its address. */
export function VideoField<V extends FieldValues>(field: FieldProps<V>): ReactNode {
  const { t } = useTranslation('learning');
  const { value } = useController({ control: field.control, name: field.name }).field;
  const [byAddress, setByAddress] = useState(Boolean(value) && !isUpload(value));
  const sourceToggle = (
    <Row>
      <Chip
        icon={byAddress ? 'tray-arrow-up' : 'link-variant'}
        label={t(byAddress ? 'admin.upload' : 'admin.address')}
        onPress={() => setByAddress(!byAddress)}
      />
    </Row>
  );
  if (!byAddress) return <UploadField {...field} kind="video" emptyFooter={sourceToggle} />;
  return (
    <Column gap="sm">
      <TextField
        {...field}
        inputMode="url"
        autoCapitalize="none"
        hint={t('admin.addressHint')}
        read={(text) => text.trim() || null}
      />
      {!value && sourceToggle}
    </Column>
  );
}
