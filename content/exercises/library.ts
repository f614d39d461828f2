import {
  type Equipment,
  type Exercise,
  HOME_EQUIPMENT,
  type Load,
} from '@gym/domain/contracts/exercises';
import { clipUrl, stillUrl } from '../mediaUrls';
import type { Definition } from './definition';
import { arms } from './arms';
import { athletic } from './athletic';
import { bridges } from './bridges';
import { chestAndShoulders } from './chestAndShoulders';
import { chestPresses } from './chestPresses';
import { hinges } from './hinges';
import { intervals } from './intervals';
import { legIsolation } from './legIsolation';
import { lunges } from './lunges';
import { mobility } from './mobility';
import { overheadPresses } from './overheadPresses';
import { pullDowns } from './pullDowns';
import { pushUps } from './pushUps';
import { rows } from './rows';
import { squats } from './squats';
import { steadyCardio } from './steadyCardio';
import { trunk } from './trunk';

const written = {
  ...squats,
  ...lunges,
  ...hinges,
  ...bridges,
  ...legIsolation,
  ...pushUps,
  ...chestPresses,
  ...overheadPresses,
  ...rows,
  ...pullDowns,
  ...chestAndShoulders,
  ...arms,
  ...trunk,
  ...athletic,
  ...steadyCardio,
  ...intervals,
  ...mobility,
};

export type ExerciseId = keyof typeof written;

/** Typed like this, a swap that names no exercise does not compile. */
export const definitions: Record<ExerciseId, Definition<ExerciseId>> = written;

const LOAD_OF: Partial<Record<Equipment, Load>> = {
  barbell: 'barbell',
  trap_bar: 'barbell',
  dumbbells: 'dumbbell',
  kettlebell: 'kettlebell',
  machines: 'stack',
  cables: 'stack',
  backpack: 'added',
  sled: 'added',
};

const STEP_KG: Record<Load, { multiJoint: number; singleJoint: number }> = {
  barbell: { multiJoint: 2.5, singleJoint: 2.5 },
  dumbbell: { multiJoint: 2, singleJoint: 1 },
  kettlebell: { multiJoint: 4, singleJoint: 4 },
  stack: { multiJoint: 5, singleJoint: 2.5 },
  assisted: { multiJoint: 5, singleJoint: 5 },
  added: { multiJoint: 2, singleJoint: 2 },
  none: { multiJoint: 0, singleJoint: 0 },
};

export function isHomeEquipment(item: Equipment): boolean {
  return HOME_EQUIPMENT.some((homeItem) => homeItem === item);
}

function toExercise(id: string, definition: Definition<ExerciseId>): Exercise {
  const { name, pattern, setUp, swaps, equipment = [], secondaryMuscles = [] } = definition;
  const load = definition.load ?? equipment.map((item) => LOAD_OF[item]).find(Boolean) ?? 'none';
  const joints = pattern === 'isolation' || pattern === 'trunk' ? 'singleJoint' : 'multiJoint';
  return {
    id,
    name,
    muscles: [...definition.muscles],
    secondaryMuscles: [...secondaryMuscles],
    equipment: [...equipment],
    pattern,
    measure: definition.timed ? 'time' : 'reps',
    load,
    stepKg: STEP_KG[load][joints],
    perSide: definition.perSide ?? false,
    setUp,
    cues: [...definition.cues],
    substitutes: {
      gym: [...swaps],
      home: swaps.filter((swap) => (definitions[swap].equipment ?? []).every(isHomeEquipment)),
    },
    videoUrl: clipUrl(id),
    stillUrl: stillUrl(id),
  };
}

export const exercises: Exercise[] = Object.entries(definitions).map(([id, definition]) =>
  toExercise(id, definition),
);

export const exerciseById = Object.fromEntries(
  exercises.map((exercise) => [exercise.id, exercise]),
) as Record<ExerciseId, Exercise>;

/** For an id from outside, which may be anything, such as "constructor". */
export function findExercise(id: string): Exercise | undefined {
  return Object.hasOwn(exerciseById, id) ? exerciseById[id as ExerciseId] : undefined;
}
