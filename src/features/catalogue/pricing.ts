import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { isVerifiedDealer, type User } from '@domain/accounts/user';
import { currencyOf, type Currency } from '@domain/catalogue/money';
import { toast } from '@/components/toast';
import { eraseDocuments } from '@/lib/documents/store';
import { useMe } from '@/lib/me';
import { useDropKept } from '@/lib/sync';

/** Marks a phone's copy of the price list, so that it can be erased. */
export const PRICE_LIST = 'price-list';

/** Products with prices are cached apart from those without, so that they can be dropped as one. */
export const productsKey = (withPrices: boolean): string[] => [
  'products',
  withPrices ? 'priced' : 'unpriced',
];

/** What to offer on screen. Whether prices arrive at all is the server's decision. */
export function usePricing(): { seesPrices: boolean; currency: Currency } {
  const me = useMe();
  return { seesPrices: isVerifiedDealer(me), currency: currencyOf(me.region) };
}

/** Clears every price from the device once its user is not a verified dealer, whichever screen is open. */
export function usePriceGuard(user: User): void {
  const queries = useQueryClient();
  const dropKept = useDropKept();
  const seesPrices = isVerifiedDealer(user);
  const forgetPrices = useEffectEvent(() => {
    queries.removeQueries({ queryKey: productsKey(true) });
    Promise.all([dropKept(productsKey(true)), eraseDocuments(PRICE_LIST)]).catch(toast.failed);
  });
  useEffect(() => {
    if (!seesPrices) forgetPrices();
  }, [seesPrices]);
}
