import { anEnrolment } from '../testing/enrolments';
import { aSlot } from '../testing/slots';
import { agendaFor, dayToPlan, placeOfDay, usualTime } from './agenda';

const TODAY = '2027-01-06';
const lift = anEnrolment('lift');
const run = anEnrolment('run');
const slot = (dayId: string, date: string, changes = {}) =>
  aSlot(dayId, date, { enrolmentId: dayId.split('-')[0], ...changes });

test("today's undone slots come first, in their order", () => {
  const slots = [
    slot('run-1', TODAY, { position: 2 }),
    slot('lift-1', TODAY, { done: true }),
    slot('lift-2', TODAY, { position: 1 }),
  ];
  expect(agendaFor(TODAY, [lift, run], slots)).toMatchObject({
    kind: 'planned',
    first: { dayId: 'lift-2' },
    later: [{ id: 'run-1' }],
  });
});

test('once they are done, it says so and names what is next', () => {
  const begun = { ...lift, completedDayIds: ['lift-1'] };
  const slots = [slot('lift-1', TODAY, { done: true }), slot('lift-2', '2027-01-08')];
  expect(agendaFor(TODAY, [begun], slots)).toMatchObject({
    kind: 'done',
    next: { dayId: 'lift-2', slot: { weekday: 4 } },
  });
});

test('with nothing today, the program planned soonest is next, else the newest', () => {
  expect(agendaFor(TODAY, [lift, run], [slot('run-1', '2027-01-09')])).toMatchObject({
    kind: 'next',
    first: { dayId: 'run-1' },
  });
  expect(agendaFor(TODAY, [lift, run], [])).toMatchObject({ first: { dayId: 'lift-1' } });
});

test('a missed day waits, ahead of anything planned', () => {
  const behind = { ...run, missedDayIds: ['run-1'] };
  expect(agendaFor(TODAY, [lift, behind], [slot('lift-1', '2027-01-07')])).toMatchObject({
    kind: 'missed',
    first: { dayId: 'run-1' },
  });
});

test('with no active program there is the last one finished, or nothing', () => {
  const left = anEnrolment('left', { status: 'left' });
  const finished = anEnrolment('finished', { status: 'completed' });
  expect(agendaFor(TODAY, [left, finished], [])).toEqual({ kind: 'finished', enrolment: finished });
  expect(agendaFor(TODAY, [left], [])).toEqual({ kind: 'nothing' });
});

test('a day knows its week without the days being loaded', () => {
  expect(placeOfDay(lift, 'lift-3')).toEqual({ week: 1, day: 3 });
  expect(placeOfDay(lift, 'lift-4')).toEqual({ week: 2, day: 1 });
});

test('the day offered for a new slot is the first that is neither done nor planned', () => {
  const begun = { ...lift, completedDayIds: ['lift-1'] };
  expect(dayToPlan(begun, [slot('lift-2', TODAY), slot('run-3', TODAY)])).toBe('lift-3');
});

test("a new slot is offered the program's latest time", () => {
  const slots = [
    slot('lift-2', TODAY, { time: '18:30' }),
    slot('lift-1', '2027-01-04', { time: '07:00' }),
    slot('lift-3', '2027-01-08'),
  ];
  expect(usualTime(lift, slots)).toBe('18:30');
  expect(usualTime(run, slots)).toBeNull();
});
