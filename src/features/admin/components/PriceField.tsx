import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CellProblem } from '@domain/admin/cells';
import { priceCell } from '@domain/admin/number-cells';
import type { Currency } from '@domain/catalogue/money';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/components/form/use-zod-form';
import { Text } from '@/components/Text';

/** Text that is no price is passed on for the schema to refuse. */
function readPrice(currency: Currency, text: string): unknown {
  try {
    return priceCell(currency).read(text.trim());
  } catch (error) {
    if (error instanceof CellProblem) return text;
    throw error;
  }
}

/** Takes a price as an import does, so that "$1,250.00" can be pasted in. */
export function PriceField<V extends FieldValues>({
  currency,
  ...field
}: FieldProps<V> & { currency: Currency }): ReactNode {
  return (
    <TextField
      {...field}
      inputMode="decimal"
      leading={<Text quiet>{currency}</Text>}
      read={(text) => readPrice(currency, text)}
      show={(value: number | string) => (typeof value === 'number' ? value.toFixed(2) : value)}
    />
  );
}
