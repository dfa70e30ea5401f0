import type { Currency } from '@domain/catalogue/money';
import { dayOf } from '@domain/dates';
import { shareFile } from '@/lib/documents';
import { http } from '@/lib/http';
import { PRICE_LIST } from './pricing';

export async function downloadPriceList(currency: Currency): Promise<void> {
  // As bytes, because reading it as text would drop the byte-order mark that Excel needs.
  const csv = await http.request<ArrayBuffer>({
    url: '/products/price-list.csv',
    responseType: 'arraybuffer',
  });
  await shareFile({
    name: `Price list ${currency} ${dayOf(new Date())}.csv`,
    type: 'text/csv',
    content: new Uint8Array(csv),
    about: [PRICE_LIST],
  });
}
