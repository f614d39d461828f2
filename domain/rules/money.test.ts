import fc from 'fast-check';
import { formatMoney, MAX_DEBIT_CENTS, typedAmount } from './money';

const read = (typed: string) => {
  const { data, error } = typedAmount('EUR').safeParse(typed);
  return data ?? error.issues[0].message;
};

test.each(['29,99', '29.99', ' 29.99 ', '€29.99', '29,99 €', 'eur 29.99', '２９.９９'])(
  '%j is 2999 cents',
  (typed) => expect(read(typed)).toBe(2999),
);

test.each(['1250', '1250.0', '1,250.00', '1.250,00', '1 250', '1\u202f250,00', "1'250.00"])(
  '%j is 125000 cents',
  (typed) => expect(read(typed)).toBe(125_000),
);

test.each([
  ['1,250', /could mean 1250 or about 1,25/],
  ['29.999', /could mean/],
  ['1.250.00', /such as 29.99/],
  ['29 99', /such as 29.99/],
  ['£29.99', /such as 29.99/],
  ['-5', /such as 29.99/],
  ['', /between 0.01 and 100000/],
  ['100000.01', /between 0.01 and 100000/],
])('%j gets a message', (typed, message) => expect(read(typed)).toMatch(message));

test('an amount as it is shown reads back unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_DEBIT_CENTS }), (cents) => {
      expect(read(formatMoney(cents, 'EUR'))).toBe(cents);
    }),
  );
});
