import { exerciseById, type ExerciseId } from '../exercises/library';
import { arms } from './movements/arms';
import { cardio } from './movements/cardio';
import { hinges } from './movements/hinges';
import { jumps } from './movements/jumps';
import { legIsolation } from './movements/legIsolation';
import { lunges } from './movements/lunges';
import { mobility } from './movements/mobility';
import { onFoot } from './movements/onFoot';
import { presses } from './movements/presses';
import { pullDowns } from './movements/pullDowns';
import { pushUps } from './movements/pushUps';
import { raises } from './movements/raises';
import { rows } from './movements/rows';
import { squats } from './movements/squats';
import { throws } from './movements/throws';
import { trunk } from './movements/trunk';
import type { Demonstration, Subject } from './scene';

const demonstrations: Partial<Record<ExerciseId, Demonstration>> = {
  ...squats,
  ...lunges,
  ...hinges,
  ...legIsolation,
  ...pushUps,
  ...presses,
  ...rows,
  ...pullDowns,
  ...raises,
  ...arms,
  ...trunk,
  ...onFoot,
  ...cardio,
  ...jumps,
  ...throws,
  ...mobility,
};

/** Each demonstrated exercise by id, with the muscles that the library gives it. */
export const subjects = new Map(
  Object.entries(demonstrations).map(([id, demonstration]): [string, Subject] => {
    const { muscles, secondaryMuscles } = exerciseById[id as ExerciseId];
    return [id, { ...demonstration, muscles, secondaryMuscles }];
  }),
);
