import { formatDollars, type Currency } from '../catalogue/money';
import { CellProblem, squash, type CellKind } from './cells';

const PLAIN = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/;
/** Thousands set apart by one mark, then decimals after another. */
const GROUPED = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const UNKNOWN = /^(|na|unknown|tba|tbc)$/;

const plainly = (text: string): string => text.normalize('NFKC').toLowerCase().replace(/^[−–]/, '-').trim();

/** Reads either decimal mark. "1,250" is refused when both readings are possible, that is, up to `most`. */
function readNumber(text: string, most: number, advice: string): number {
  const plain = PLAIN.test(text) ? Number(text.replace(',', '.')) : undefined;
  const [, whole, , decimals = '0'] = GROUPED.exec(text) ?? [];
  const grouped = whole ? Number(`${whole.replace(/\D/g, '')}.${decimals}`) : undefined;
  if (plain !== undefined && grouped !== undefined && grouped <= most) {
    throw new CellProblem(`It could mean ${grouped} or ${plain.toFixed(2)}. Write it as one of those.`);
  }
  const number = plain ?? grouped;
  if (number === undefined) throw new CellProblem(advice);
  return number;
}

/** A measure in one unit. Another unit is refused, never converted, and a blank is unknown, never zero. */
export function measureCell(unit: 'kg' | 'cm', example: number): CellKind<number | null> {
  const ownUnit = new RegExp(` ?${unit}s?\\.?$`);
  const advice = `Write a number in ${unit}, such as ${example}. Other units are not converted.`;
  return {
    read: (text) =>
      UNKNOWN.test(squash(text)) ? null : readNumber(plainly(text).replace(ownUnit, ''), 1000, advice),
    write: Number,
  };
}

/** Beside 89.95, "12,900" can only be thousands; so can "12.900" beside 89,95. */
function settleThousands(prices: string[]): string[] {
  const [mark, another] = new Set(prices.flatMap((price) => /\d([.,])\d{1,2}(?!\d)/.exec(price)?.[1] ?? []));
  if (!mark || another) return prices;
  const thousands = mark === '.' ? /^(\D*[1-9]\d{0,2}),(\d{3}\D*)$/ : /^(\D*[1-9]\d{0,2})\.(\d{3}\D*)$/;
  return prices.map((price) => price.replace(thousands, '$1$2'));
}

export function priceCell(currency: Currency): CellKind<number | null> {
  const signs = currency === 'AUD' ? /^(aud?|a)? ?\$|^aud|(\$|aud)$/g : /^(nzd?)? ?\$|^nzd|(\$|nzd)$/g;
  const advice = `Write an amount in ${currency}, such as 1250.00, or POA.`;
  return {
    read(text) {
      if (UNKNOWN.test(squash(text)) || /^(poa|(price)?onapplication)$/.test(squash(text))) return null;
      const amount = plainly(text).replace(signs, '').trim();
      // After a dollar sign, a comma before three digits can only mark thousands.
      return readNumber(/\$ ?[1-9]\d{0,2},\d{3}$/.test(text) ? `${amount}.00` : amount, Infinity, advice);
    },
    clarify: settleThousands,
    write: Number,
    show: formatDollars,
  };
}

export const degreesCell: CellKind<number> = {
  read: (text) =>
    text === ''
      ? undefined
      : readNumber(
          plainly(text).replace(/ ?°$/, ''),
          180,
          'Write decimal degrees, such as -33.87 or 151.21.',
        ),
  write: Number,
};
