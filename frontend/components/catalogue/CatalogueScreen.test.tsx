import { aProgram } from '@gym/domain/testing/programs';
import { fireEvent, screen } from '@testing-library/react-native';
import { ENROLMENTS_KEY } from '@/queries/planSlots';
import { CATALOGUE_KEY } from '@/queries/programs';
import { resetFilters } from '@/stores/catalogueFilters';
import { renderSignedIn } from '@/testing/renderSignedIn';
import { CatalogueScreen } from './CatalogueScreen';

jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

const programs = [
  aProgram('push-ups', { title: 'Push-Up Starter' }),
  aProgram('defi', { title: 'Défi', goal: 'lose_weight', equipment: ['kettlebell'] }),
  aProgram('barbell', { title: 'Heavy Barbell', level: 'advanced', location: 'gym' }),
];

function open(shelf = 'all') {
  resetFilters(shelf);
  const cached = [
    [CATALOGUE_KEY, { version: '1', programs }],
    [ENROLMENTS_KEY, []],
  ];
  renderSignedIn(<CatalogueScreen shelf={shelf} title={null} />, { cached });
}

const shown = () => programs.filter(({ title }) => screen.queryByText(title)).map(({ id }) => id);
const tap = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

beforeEach(() => jest.useFakeTimers());

test('chips narrow the list and its count, and Clear all restores them', () => {
  open();
  tap('checkbox', 'Beginner');
  tap('checkbox', 'Lose weight');
  expect(shown()).toEqual(['defi']);
  expect(screen.getByText('1 program')).toBeOnTheScreen();

  tap('button', 'Clear all');
  expect(shown()).toHaveLength(3);
});

test.each([
  ['pushup', ['push-ups']],
  ['push up', ['push-ups']],
  ['defi', ['defi']],
  ['(', ['push-ups', 'defi', 'barbell']],
])('typing %j lists %j', (typed, ids) => {
  open();
  fireEvent.changeText(screen.getByLabelText('Search programs'), typed);
  expect(shown()).toEqual(ids);
});

test('an empty result offers the filter to drop', () => {
  open();
  tap('checkbox', 'Advanced');
  tap('checkbox', 'Lose weight');
  tap('button', /Drop “Lose weight”/);
  expect(shown()).toEqual(['barbell']);
});

test('Home training lists no gym program and has no location filter', () => {
  open('home');
  expect(shown()).toEqual(['push-ups', 'defi']);
  tap('button', 'Filters');
  expect(screen.queryByText('Location')).toBeNull();
  tap('checkbox', 'No equipment');
  tap('button', 'Show 1 program');
  expect(shown()).toEqual(['push-ups']);
});
