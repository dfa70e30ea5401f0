/**
 * Reads a typed number, with a decimal point or comma and optionally its unit. Anything doubtful gives null:
 * blank is never zero, and "1,250" could be either 1.25 or 1250.
 */
export function parseTypedNumber(text: string, unit = ''): number | null {
  const typed = text.trim().toLowerCase();
  const digits = unit && typed.endsWith(unit.toLowerCase()) ? typed.slice(0, -unit.length).trim() : typed;
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits) || /^-?[1-9]\d{0,2},\d{3}$/.test(digits)) return null;
  return Number(digits.replace(',', '.'));
}

/** Rounds away floating-point noise, for differences such as 46 − 43.3. */
export const roundTo = (value: number, places: number): number => Number(value.toFixed(places));
