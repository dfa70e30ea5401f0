import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { useCatalogue } from '@/features/catalogue/catalogue.vm';
import { CatalogueToolbar } from '@/features/catalogue/components/CatalogueToolbar';
import { CompareTray } from '@/features/catalogue/components/CompareTray';
import { HeaderAction } from '@/features/catalogue/components/HeaderAction';
import { ProductGrid } from '@/features/catalogue/components/ProductGrid';
import { downloadPriceList } from '@/features/catalogue/price-list';
import { usePricing } from '@/features/catalogue/pricing';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import type { ScreenProps } from '@/lib/routes';

export default function Catalogue(screen: ScreenProps<'Catalogue'>): ReactNode {
  const { t } = useTranslation('catalogue');
  const model = useCatalogue(screen);
  const { seesPrices, currency } = usePricing();
  const [choosing, setChoosing] = useState(false);
  const isFinding = Boolean(screen.route.params?.clientId) && !model.clientIsGone;

  const actions = (
    <>
      {seesPrices && (
        <HeaderAction
          icon="tray-arrow-down"
          label={t('price.list')}
          name={t('price.download')}
          onPress={() => downloadPriceList(currency)}
        />
      )}
      <HeaderAction
        icon="account-search-outline"
        label={t(isFinding ? 'match.another' : 'match.choose')}
        onPress={() => setChoosing(true)}
      />
    </>
  );
  return (
    <Page
      title={t(isFinding ? 'findTitle' : 'title')}
      back={isFinding}
      actions={actions}
      toolbar={<CatalogueToolbar model={model} />}
      footer={model.ticked && <CompareTray ticked={model.ticked} model={model} />}
      scroll={false}
    >
      <ProductGrid model={model} />
      {choosing && (
        <ClientPicker onChoose={({ id }) => model.set({ clientId: id })} onClose={() => setChoosing(false)} />
      )}
    </Page>
  );
}
