import { keysOf } from '@domain/terms';
import { mobility } from './mobility';
import { pressureCare } from './pressure-care';
import { seating } from './seating';
import { transfer } from './transfer';

const RANGE = { mobility, seating, transfer, pressure_care: pressureCare };

export const SAMPLE_PRODUCTS = keysOf(RANGE).flatMap((category) =>
  RANGE[category].map((sample) => ({ category, sample })),
);
