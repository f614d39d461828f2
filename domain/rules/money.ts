import { z } from 'zod';

export const MAX_DEBIT_CENTS = 10_000_000;

export function formatMoney(cents: number, currency: string): string {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).format(cents / 100);
}

// Whole units, plain or in thousands, then up to two decimals after the other separator.
const AMOUNT = /^(\d*|[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;

/** The cents, or the message that says why there are none. */
function readCents(text: string): number | string {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    const [whole, decimal] = [text.replace(/[.,]/, ''), text.slice(0, -1)];
    return `"${text}" could mean ${whole} or about ${decimal}: type the one you mean`;
  }
  const [, units, thousands, point, decimals = ''] = AMOUNT.exec(text) ?? [];
  if (units === undefined || (point && point === thousands)) return 'Enter an amount such as 29.99';
  const cents = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return cents >= 1 && cents <= MAX_DEBIT_CENTS
    ? cents
    : `Enter an amount between 0.01 and ${MAX_DEBIT_CENTS / 100}`;
}

/** An amount as people type it (`29,99`, `1,250.00`, `€29.99`), in cents. Another currency is refused. */
export function typedAmount(currency: string): z.ZodType<number, string> {
  const sign = formatMoney(0, currency).replace(/[\d.\s]/g, '');
  return z.string().transform((typed, context) => {
    const bare = typed.normalize('NFKC').toUpperCase().replace(currency, '').replace(sign, '');
    const cents = readCents(bare.trim());
    if (typeof cents === 'number') return cents;
    context.addIssue(cents);
    return z.NEVER;
  });
}
