import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '@domain/catalogue/categories';
import { fitOf, VERDICTS } from '@domain/catalogue/fit';
import type { Product } from '@domain/catalogue/product';
import { seatSizesOf, sizeLabel, smallestFirst } from '@domain/catalogue/sizes';
import { whereabouts } from '@domain/dealers/locator';
import { TRIAL_KINDS } from '@domain/trials/terms';
import { Card } from '@/components/Card';
import { ChipsField } from '@/components/form/ChipsField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { optionsOf } from '@/components/options';
import { ProductImage } from '../../catalogue/components/ProductImage';
import { ProductPicker } from '../../catalogue/components/ProductPicker';
import { ContactButton } from '../../dealers/components/ContactButton';
import { DealerPicker } from '../../dealers/components/DealerPicker';
import { fittedSize, type RequestModel } from '../request.vm';
import { PickedField } from './PickedField';

const RECHECK = { shouldValidate: true };

function SizeField({
  model: { form, draft, client, criteria },
  product,
}: {
  model: RequestModel;
  product: Product;
}): ReactNode {
  const { t } = useTranslation('trials');
  const options = smallestFirst(seatSizesOf(product)).map((size) => {
    const fit = fitOf(
      { ...product, seatWidthCm: size.widthCm, seatDepthCm: size.depthCm, seatSizes: [] },
      criteria,
    );
    return {
      value: sizeLabel(size),
      label: sizeLabel(size),
      detail: client ? VERDICTS[fit.verdict] : undefined,
      fit,
    };
  });
  const { findings } = options.find(({ value }) => value === draft.size)?.fit ?? fitOf(product, criteria);
  const misfits = findings.filter(({ verdict }) => verdict === 'excluded');
  return (
    <>
      {misfits.length > 0 && (
        <Notice
          tone="severe"
          title={t('form.doesNotFit')}
          text={misfits.map(({ text }) => text).join('\n')}
        />
      )}
      {options.length > 0 ? (
        <SelectField control={form.control} name="size" label={t('facts.size')} options={options} />
      ) : (
        <TextField optional control={form.control} name="size" label={t('form.sizeFree')} />
      )}
    </>
  );
}

export function EquipmentFields({ model }: { model: RequestModel }): ReactNode {
  const { t } = useTranslation(['trials', 'dealers']);
  const { form, product, dealer, criteria } = model;

  function setProduct(chosen?: Product): void {
    form.setValue('productId', chosen?.id ?? null, RECHECK);
    form.setValue('size', fittedSize(chosen, criteria));
  }

  return (
    <Card gap="lg">
      <ChipsField
        control={form.control}
        name="kind"
        label={t('form.kind')}
        options={optionsOf(TRIAL_KINDS)}
      />
      <PickedField
        control={form.control}
        name="productId"
        label={t('facts.product')}
        placeholder={t('form.chooseProduct')}
        chosen={product && { title: product.name, subtitle: CATEGORIES[product.category] }}
        leading={
          product ? (
            <ProductImage product={product} size={52} />
          ) : (
            <IconTile icon="wheelchair-accessibility" tone="brand" />
          )
        }
        onClear={() => setProduct()}
        picker={(close) => <ProductPicker onChoose={setProduct} onClose={close} />}
      />
      {product && <SizeField model={model} product={product} />}
      <PickedField
        control={form.control}
        name="dealerId"
        label={t('facts.dealer')}
        placeholder={t('form.chooseDealer')}
        hint={dealer?.takesRequests === false ? t('dealers:detail.phonePitch') : undefined}
        chosen={dealer && { title: dealer.name, subtitle: whereabouts(dealer) }}
        leading={<IconTile icon="storefront-outline" tone={dealer ? undefined : 'brand'} />}
        picker={(close) => (
          <DealerPicker
            chosenId={dealer?.id}
            onChoose={({ id }) => form.setValue('dealerId', id, RECHECK)}
            onClose={close}
          />
        )}
      />
      {dealer?.takesRequests === false && <ContactButton variant="tonal" dealer={dealer} />}
    </Card>
  );
}
