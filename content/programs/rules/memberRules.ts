import { Level } from '@gym/domain/contracts/programs';
import { programMinutes } from '@gym/domain/rules/sessionLength';
import { isHomeEquipment } from '../../exercises/library';
import { equipmentOf } from '../buildProgram';
import { backToBack, isLiftingDay, place, type Rule } from './reading';

const JUMP_FREE_WEEKS = 4;
const FEWEST_BEGINNER_REPS = 6;
const MAXIMAL_EFFORT = /\b(max(imum|imal)?|failure|amrap|all[- ]out|sprints?|as many)\b/i;
const WEIGHT_FIGURE = /\b(kg|kilo(gram)?s?|lbs?|pounds?|stone)\b|\d(kg|lb)/i;

const beginnersOnly =
  (rule: Rule): Rule =>
  (reading) =>
    reading.program.level === 'beginner' ? rule(reading) : [];

/** What a member is told is true, and what they are given is safe for them. */
export const memberRules = {
  *statedFigures({ program }) {
    if (program.minutes !== programMinutes(program.days))
      yield 'the minutes are not those of its days';
    if (program.equipment.join() !== equipmentOf(program.days).join())
      yield 'the equipment is not that of its days';
  },

  *homeEquipmentOnly({ program }) {
    if (program.location !== 'home') return;
    for (const item of equipmentOf(program.days)) {
      if (!isHomeEquipment(item)) yield `it needs ${item} at home`;
    }
  },

  /** This is what keeps cleans, running intervals and the like from beginners. */
  *exercisesSuitTheLevel({ program, days }) {
    for (const day of days) {
      for (const {
        name,
        facts: { from = 'beginner' },
      } of day.work) {
        if (Level.options.indexOf(from) > Level.options.indexOf(program.level))
          yield `${place(day)} has ${name}, which is ${from}`;
      }
    }
  },

  beginnersNeverGoAllOut: beginnersOnly(function* ({ days }) {
    for (const day of days) {
      const texts = [day.title, ...day.exercises.map((line) => line.note)].join(' ');
      if (MAXIMAL_EFFORT.test(texts)) yield `${place(day)} asks for a maximal effort`;
    }
  }),

  beginnersLiftLight: beginnersOnly(function* ({ days }) {
    for (const day of days) {
      for (const { name, exercise, reps = Infinity } of day.work) {
        if (exercise.load !== 'none' && reps < FEWEST_BEGINNER_REPS)
          yield `${place(day)} has ${reps} reps of ${name}`;
      }
    }
  }),

  beginnersRestBetweenLifts: beginnersOnly(function* ({ days }) {
    for (const pair of backToBack(days)) {
      if (pair.every(isLiftingDay)) yield `${place(pair[0])} and the next day both lift`;
    }
  }),

  beginnersJumpLate: beginnersOnly(function* ({ days }) {
    for (const day of days.filter(({ week }) => week <= JUMP_FREE_WEEKS)) {
      if (day.work.some(({ facts }) => facts.jumping)) yield `${place(day)} has jumping`;
    }
  }),

  *honestAboutWeightLoss({ program: { goal, title, description } }) {
    if (goal !== 'lose_weight') return;
    if (WEIGHT_FIGURE.test(`${title} ${description}`)) yield 'it names a weight to lose';
    if (!/\bdiet\b/i.test(description)) yield 'it does not mention diet';
  },
} satisfies Record<string, Rule>;
