import type { Currency } from '@domain/catalogue/money';
import { dayOf } from '@domain/dates';
import { shareFile } from '@/lib/documents';
import { http } from '@/lib/http';
import { PRICE_LIST } from './pricing';

export async function downloadPriceList(currency: Currency): Promise<void> {
  await shareFile({
    name: `Price list ${currency} ${dayOf(new Date())}.csv`,
    type: 'text/csv',
    content: await http.requestBytes({ url: '/products/price-list.csv' }),
    about: [PRICE_LIST],
  });
}
