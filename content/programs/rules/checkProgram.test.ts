import { buildCatalogue } from '../../catalogue';
import { exerciseOf } from '../exerciseOf';
import { walkingNote } from '../walking';
import { lackingAnEquipmentFreeProgram, nearCopies, repeatedTitles } from './checkCatalogue';
import { checkProgram, RULE_NAMES } from './checkProgram';

const programs = buildCatalogue();
const copyOf = (id) => JSON.parse(JSON.stringify(programs.find((program) => program.id === id)));

const BEGINNER = 'machines-and-walk';
const HOME = 'two-dumbbells';
const LIFTER = 'classic-upper-lower';
const HEAVY = 'strength-and-size';
const HYBRID = 'strength-and-endurance';

const inWeek = (program, week) => program.days.filter((day) => day.week === week);
const dayOf = (program, week, day = 1) => inWeek(program, week)[day - 1];
const work = (day) => day.exercises.filter((line) => !line.warmUp);
/** Week 3 is the first that may not fall short. */
const change = (values) => (program) => Object.assign(work(dayOf(program, 3))[0], values);
const state = (values) => (program) => Object.assign(program, values);
const drop = (isDropped) => (program) => {
  for (const day of inWeek(program, 3)) {
    day.exercises = day.exercises.filter(
      (line) => line.warmUp || !isDropped(exerciseOf(line), day),
    );
  }
};
const dropPattern = (pattern) => drop((exercise) => pattern.test(exercise.pattern));
const walk = (week, minutes) => (program) => {
  dayOf(program, week).exercises[0].note = walkingNote(minutes);
};
const addDays = (count) => (program) => {
  program.days.push(...Array.from({ length: count }, () => dayOf(program, 3)));
};
const markEasy = (week, easy) => (program) =>
  inWeek(program, week).forEach((day) => (day.easy = easy));
const everySetIn = (week, sets) => (program) =>
  inWeek(program, week)
    .flatMap(work)
    .forEach((line) => (line.sets = sets));
const repeatWeekOne = (program) =>
  program.days.forEach((day) => (day.exercises = dayOf(program, 1, day.day).exercises));
const repeatMonday = (program) => (dayOf(program, 3, 2).exercises = dayOf(program, 3).exercises);
const describeAs = (edit) => (program) => (program.description = edit(program.description));

const PLANTED = [
  ['daysInRange', 'six days for a beginner', BEGINNER, addDays(3)],
  ['liftingDaysInRange', 'four lifting days for a beginner', BEGINNER, addDays(1)],
  ['minutesInRange', 'a card that says 75 minutes', BEGINNER, state({ minutes: 75 })],
  ['minutesInRange', 'one very long session', BEGINNER, change({ sets: 20 })],
  ['minutesInRange', 'one very short session', LIFTER, drop((_, day) => day.day === 1)],
  ['setsInRange', 'too many sets', BEGINNER, change({ sets: 9 })],
  ['setsInRange', 'too few sets', LIFTER, everySetIn(3, 1)],
  ['repsInRange', 'twenty loaded reps', BEGINNER, change({ repsMax: 20 })],
  [
    'repsInRange',
    'thirty bodyweight reps',
    BEGINNER,
    change({ exerciseId: 'bodyweight-squat', repsMax: 30 }),
  ],
  ['repsInRange', 'too few reps', BEGINNER, change({ reps: 8 })],
  ['restInRange', 'a circuit’s rest on a straight set', BEGINNER, change({ restSec: 20 })],
  ['restInRange', 'no rest in a circuit', BEGINNER, change({ restSec: 5, group: 'A' })],
  ['restInRange', 'too long a rest', BEGINNER, change({ restSec: 150 })],
  ['cardioInRange', 'too little cardio', BEGINNER, walk(3, 0)],
  ['cardioInRange', 'cardio that never reaches its target', BEGINNER, walk(8, 60)],
  ['cardioInRange', 'too much cardio', HYBRID, walk(3, 300)],
  ['sessionSetsForAMuscle', 'eleven sets of bench press', LIFTER, change({ sets: 11 })],
  ['sessionSets', 'a marathon session', BEGINNER, everySetIn(3, 4)],
  [
    'warmUpFirst',
    'no warm-up',
    LIFTER,
    (program) => (dayOf(program, 3).exercises = work(dayOf(program, 3))),
  ],
  ['multiJointFirst', 'curls before rows', LIFTER, change({ exerciseId: 'dumbbell-curl' })],
  ['heavySetsRest', 'two minutes between heavy sets', HEAVY, change({ restSec: 120 })],
  ['compoundLiftsRest', 'a minute between sets of bench press', LIFTER, change({ restSec: 60 })],
  [
    'twiceAWeek',
    'chest on one day',
    LIFTER,
    drop(({ muscles }, day) => day.day === 1 && muscles.includes('chest')),
  ],
  ['twoDaysToRecover', 'upper days back to back', LIFTER, repeatMonday],
  [
    'twoDaysToRecover',
    'whole-body days from Sunday into Monday',
    'heavy-light-medium',
    state({ suggestedWeekdays: [0, 3, 6] }),
  ],
  ['restDay', 'seven days', HYBRID, addDays(1)],
  ['everyMovement', 'no squat', LIFTER, dropPattern(/squat|lunge/)],
  ['everyMovement', 'no hinge', LIFTER, dropPattern(/hinge/)],
  ['everyMovement', 'no push', LIFTER, dropPattern(/push/)],
  ['everyMovement', 'no pull', LIFTER, dropPattern(/pull/)],
  ['everyMovement', 'no trunk work', LIFTER, dropPattern(/trunk/)],
  ['pullsBalancePushes', 'no rows', LIFTER, dropPattern(/horizontal_pull/)],
  ['weeksProgress', 'the same week over and over', BEGINNER, repeatWeekOne],
  ['setsRiseSlowly', 'a leap in sets', LIFTER, change({ sets: 8 })],
  ['cardioRisesSlowly', 'a leap in walking', BEGINNER, walk(3, 120)],
  [
    'mainLiftsStay',
    'a main lift swapped in week 3',
    LIFTER,
    change({ exerciseId: 'dip', name: 'Dip' }),
  ],
  ['easyWeeksCome', 'eleven hard weeks', LIFTER, markEasy(6, false)],
  ['easyWeeksCome', 'an easy week straight away', LIFTER, markEasy(2, true)],
  ['easyWeeksAreEasy', 'an easy week with full sets', LIFTER, everySetIn(6, 3)],
  ['easyWeeksAreEasy', 'an easy week with almost none', LIFTER, everySetIn(6, 1)],
  [
    'easyWeeksAreEasy',
    'an easy week with a day missing',
    HYBRID,
    (program) => program.days.splice(program.days.indexOf(dayOf(program, 4, 2)), 1),
  ],
  ['statedFigures', 'the wrong minutes', LIFTER, state({ minutes: 75 })],
  ['statedFigures', 'missing equipment', LIFTER, state({ equipment: ['barbell'] })],
  ['homeEquipmentOnly', 'a leg press at home', HOME, change({ exerciseId: 'leg-press' })],
  [
    'exercisesSuitTheLevel',
    'a clean for a beginner',
    HOME,
    change({ exerciseId: 'kettlebell-clean' }),
  ],
  [
    'exercisesSuitTheLevel',
    'hill repeats for a beginner',
    HOME,
    change({ exerciseId: 'hill-run' }),
  ],
  ['beginnersNeverGoAllOut', 'planned failure', HOME, change({ note: 'Go to failure.' })],
  ['beginnersNeverGoAllOut', 'a maximal test', HOME, change({ note: 'Find your one-rep max.' })],
  ['beginnersNeverGoAllOut', 'sprints', HOME, change({ note: 'Finish with an all-out sprint.' })],
  ['beginnersLiftLight', 'sets of five', HOME, change({ reps: 5 })],
  [
    'beginnersRestBetweenLifts',
    'lifting on Monday and Tuesday',
    HOME,
    state({ suggestedWeekdays: [0, 1, 4] }),
  ],
  ['beginnersJumpLate', 'jumping in week 3', HOME, change({ exerciseId: 'jumping-jack' })],
  ['honestAboutWeightLoss', 'a promise', BEGINNER, describeAs((text) => `${text} Lose 5 kg!`)],
  [
    'honestAboutWeightLoss',
    'no word on diet',
    BEGINNER,
    describeAs((text) => text.replaceAll('diet', 'luck')),
  ],
];

test.each(PLANTED)('%s catches %s', (rule, _, id, plant) => {
  const program = copyOf(id);
  expect(checkProgram(program)).toEqual([]);
  plant(program);
  expect(checkProgram(program).map((breach) => breach.rule)).toContain(rule);
});

test('every rule has a planted breach', () => {
  expect(new Set(PLANTED.map(([rule]) => rule))).toEqual(new Set(RULE_NAMES));
});

describe('across the catalogue', () => {
  const original = copyOf(LIFTER);
  const edition = (values) => ({ ...copyOf(LIFTER), id: 'copy', title: 'Copy', ...values });

  test('a new title, creator and number of weeks do not make a new program', () => {
    const copy = edition({ creatorId: 'team-home', weeks: 4, days: original.days.slice(0, 16) });
    expect(nearCopies([original, copy])).toEqual([[LIFTER, 'copy']]);
  });

  test('nor does padding it with other exercises', () => {
    const copy = edition({ days: [...original.days, ...copyOf(HOME).days] });
    expect(nearCopies([original, copy])).toHaveLength(1);
  });

  test('sessions a quarter longer do, and so do other days a week', () => {
    expect(nearCopies([original, edition({ minutes: original.minutes * 1.2 })])).toHaveLength(1);
    expect(nearCopies([original, edition({ minutes: original.minutes * 1.25 })])).toEqual([]);
    expect(nearCopies([original, edition({ daysPerWeek: 3 })])).toEqual([]);
  });

  test('a repeated title is caught in any letter case', () => {
    expect(
      repeatedTitles([original, edition({ title: original.title.toUpperCase() })]),
    ).toHaveLength(1);
  });

  test('a group that loses its equipment-free programs is named', () => {
    const left = programs.filter(
      ({ level, goal, equipment }) =>
        equipment.length > 0 || level !== 'beginner' || goal !== 'stay_fit',
    );
    expect(lackingAnEquipmentFreeProgram(left)).toEqual(['beginner stay_fit home']);
  });
});
