import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '@domain/catalogue/categories';
import type { Product } from '@domain/catalogue/product';
import { NEEDS_TAGS } from '@domain/terms';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { SwitchField } from '@/components/form/ToggleField';
import { Grid } from '@/components/Grid';
import { optionsOf } from '@/components/options';
import { Text } from '@/components/Text';
import { ProductImage } from '@/features/catalogue/components/ProductImage';
import { useSize } from '@/lib/layout';
import { useProductEditor, type ProductForm } from '../product.vm';
import { EditorPage } from './EditorOf';
import { PriceField } from './PriceField';
import { RowsField } from './RowsField';
import { UploadField } from './UploadField';

type PartProps = { control: Control<ProductForm> };

function Sizes({ control }: PartProps): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <Card title={t('products.fit')} gap="lg">
      <Text variant="caption" quiet>
        {t('products.fitHint')}
      </Text>
      <Grid min={240} most={2} gap="lg">
        <NumberField control={control} name="maxUserKg" label={t('products.maxUserKg')} unit="kg" optional />
        <NumberField control={control} name="minUserKg" label={t('products.minUserKg')} unit="kg" optional />
        <NumberField
          control={control}
          name="seatWidthCm"
          label={t('products.seatWidthCm')}
          unit="cm"
          optional
        />
        <NumberField
          control={control}
          name="seatDepthCm"
          label={t('products.seatDepthCm')}
          unit="cm"
          optional
        />
      </Grid>
      <RowsField
        control={control}
        name="seatSizes"
        rowName={(number) => t('products.size', { number })}
        addLabel={t('products.addSize')}
        blank={() => ({}) as ProductForm['seatSizes'][number]}
        most={40}
        inline
      >
        {(index) => (
          <Grid min={100} most={2}>
            <NumberField
              control={control}
              name={`seatSizes.${index}.widthCm`}
              label={t('products.otherWidth')}
              unit="cm"
            />
            <NumberField
              control={control}
              name={`seatSizes.${index}.depthCm`}
              label={t('products.otherDepth')}
              unit="cm"
            />
          </Grid>
        )}
      </RowsField>
    </Card>
  );
}

function Specifications({ control }: PartProps): ReactNode {
  const { t } = useTranslation('admin');
  return (
    <Card title={t('products.specs')} gap="lg">
      <RowsField
        control={control}
        name="specs"
        rowName={(number) => t('products.spec', { number })}
        addLabel={t('products.addSpec')}
        blank={() => ({ label: '', value: '' })}
        most={60}
        inline
      >
        {(index) => (
          <Grid min={200} most={2}>
            <TextField control={control} name={`specs.${index}.label`} label={t('products.specLabel')} />
            <TextField control={control} name={`specs.${index}.value`} label={t('products.specValue')} />
          </Grid>
        )}
      </RowsField>
    </Card>
  );
}

function Selling({ control }: PartProps): ReactNode {
  const { t } = useTranslation('admin');
  const [category = 'mobility', imageUrls] = useWatch({ control, name: ['category', 'imageUrls'] });
  return (
    <>
      <Card gap="xs">
        {useSize() === 'desktop' && <ProductImage product={{ category, imageUrls }} />}
        <SwitchField
          control={control}
          name="active"
          label={t('products.active')}
          hint={t('products.activeHint')}
        />
      </Card>
      <Card title={t('products.prices')} gap="lg">
        <Grid min={200} most={2} gap="lg">
          <PriceField
            control={control}
            name="priceAud"
            label={t('products.priceAud')}
            currency="AUD"
            optional
          />
          <PriceField
            control={control}
            name="priceNzd"
            label={t('products.priceNzd')}
            currency="NZD"
            optional
          />
        </Grid>
        <Text variant="caption" quiet>
          {t('products.pricesHint')}
        </Text>
      </Card>
    </>
  );
}

export function ProductEditor({ product }: { product?: Product }): ReactNode {
  const { t } = useTranslation('admin');
  const { form, leave } = useProductEditor(product);
  const { control } = form;
  return (
    <EditorPage
      form={form}
      back={leave}
      title={t(product ? 'products.edit' : 'products.new')}
      subtitle={product?.name}
      submitLabel={t('products.save')}
      side={<Selling control={control} />}
    >
      <Card title={t('details')} gap="lg">
        <TextField control={control} name="name" label={t('name')} />
        <TextField
          control={control}
          name="sku"
          label={t('products.sku')}
          hint={t('products.skuHint')}
          autoCapitalize="characters"
          optional
        />
        <ChipsField
          control={control}
          name="category"
          label={t('products.category')}
          options={optionsOf(CATEGORIES)}
        />
        <TextField
          control={control}
          name="summary"
          label={t('products.summary')}
          multiline
          numberOfLines={5}
          optional
        />
      </Card>
      <Card title={t('products.files')} gap="lg">
        <UploadField
          control={control}
          name="imageUrls"
          kind="picture"
          most={12}
          label={t('products.pictures')}
          hint={t('products.picturesHint')}
        />
        <UploadField
          control={control}
          name="docUrls"
          kind="document"
          most={12}
          label={t('products.documents')}
          hint={t('products.documentsHint')}
        />
      </Card>
      <Sizes control={control} />
      <Card>
        <ChipsField
          control={control}
          name="needsTags"
          label={t('products.needs')}
          options={optionsOf(NEEDS_TAGS)}
          several
        />
      </Card>
      <Specifications control={control} />
    </EditorPage>
  );
}
