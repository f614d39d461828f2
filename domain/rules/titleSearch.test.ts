import fc from 'fast-check';
import { searchableTitle, titleMatcher } from './titleSearch';

const finds = (typed: string, title: string) => titleMatcher(typed)(searchableTitle(title));

test.each([
  ['pushup', 'Push-Up Starter'],
  ['push up', 'Push-Up Starter'],
  ['push-up', 'Pushup Starter'],
  ['pushups', 'Push‑Up Starter'],
  ['  STARTER   push ', 'Push-Up Starter'],
  ['defi', 'Défi'],
  ['DÉFI', 'Defi'],
  ['coeur', 'Cœur solide'],
  ['kettle', 'One Kettlebell'],
  ['kettle bell', 'One Kettlebell'],
  ['dumbbells', 'Dumbbell Complexes'],
  ['3 day', 'Three-Day Split'],
  ['3day', 'Three-Day Split'],
  ['five', '5-Day Split'],
  ['row & lift', 'Row and Lift'],
  ['runners', 'Runner’s Legs'],
  ['upper lower', 'Classic Upper/Lower'],
  ['сила', 'Сила и форма'],
  ['(', 'Push-Up Starter'],
])('Search: %j finds %j', (typed, title) => {
  expect(finds(typed, title)).toBe(true);
});

test.each([
  ['pull up', 'Push-Up Starter'],
  ['arm', 'Bar Muscle'],
  ['p.*r', 'Upbeat Legs'],
  ['сила', 'Push-Up Starter'],
])('%j does not find %j', (typed, title) => {
  expect(finds(typed, title)).toBe(false);
});

test('any title is found by its own words, in reverse, at every keystroke', () => {
  const word = fc.stringMatching(/^[a-zA-Zéüñ0-9]{1,8}$/);
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 5 }), fc.nat(45), (words, keystrokes) => {
      const typed = [...words].reverse().join(' ').toUpperCase().slice(0, keystrokes);
      expect(finds(typed, words.join('-'))).toBe(true);
    }),
  );
});

test('a title of any characters finds itself', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (title) => finds(title, title)));
});
