import { z } from 'zod';
import { Id, MediaUrl, oneOf, pageOf, Paging } from './common';
import type { Api } from './endpoint';

export const Muscle = z.enum([
  'chest',
  'back',
  'shoulders',
  'quadriceps',
  'hamstrings',
  'glutes',
  'biceps',
  'triceps',
  'forearms',
  'calves',
  'core',
]);
export type Muscle = z.infer<typeof Muscle>;

/** What a member may have to own or find. A floor, a wall and a sturdy chair are taken for granted. */
export const HOME_EQUIPMENT = [
  'dumbbells',
  'band',
  'kettlebell',
  'bench',
  'pull_up_bar',
  'step',
  'jump_rope',
  'rings',
  'parallettes',
  'backpack',
] as const;
export const GYM_EQUIPMENT = [
  'barbell',
  'trap_bar',
  'machines',
  'cables',
  'dip_bars',
  'medicine_ball',
  'box',
  'sled',
  'treadmill',
  'bike',
  'rower',
  'elliptical',
  'stair_climber',
] as const;
export const Equipment = oneOf('equipment', [...HOME_EQUIPMENT, ...GYM_EQUIPMENT]);
export type Equipment = z.infer<typeof Equipment>;

export const Pattern = z.enum([
  'squat',
  'lunge',
  'hinge',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'isolation',
  'trunk',
  'carry',
  'power',
  'balance',
  'cardio',
  'mobility',
]);
export type Pattern = z.infer<typeof Pattern>;

/** What is lifted, which decides the load step. `assisted` is a counterweight: less is harder. */
export const Load = z.enum([
  'barbell',
  'dumbbell',
  'kettlebell',
  'stack',
  'assisted',
  'added',
  'none',
]);
export type Load = z.infer<typeof Load>;

export const Exercise = z.object({
  id: Id,
  name: z.string(),
  muscles: z.array(Muscle),
  secondaryMuscles: z.array(Muscle),
  equipment: z.array(Equipment),
  pattern: Pattern,
  measure: z.enum(['reps', 'time']),
  load: Load,
  /** The usual rise in load; 0 when there is none. */
  stepKg: z.number(),
  perSide: z.boolean(),
  setUp: z.string(),
  cues: z.array(z.string()),
  substitutes: z.object({ gym: z.array(Id), home: z.array(Id) }),
  videoUrl: MediaUrl,
  stillUrl: MediaUrl,
});
export type Exercise = z.infer<typeof Exercise>;

export const exerciseApi = {
  'GET /exercises': { summary: 'The exercise library', query: Paging, response: pageOf(Exercise) },
} satisfies Api;
