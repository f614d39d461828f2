import type { Family } from '../programs/notation';
import { calisthenicsSkills } from './advanced/calisthenicsSkills';
import { keepYourStrength } from './advanced/keepYourStrength';
import { kettlebellDensity } from './advanced/kettlebellDensity';
import { pushPullLegs } from './advanced/pushPullLegs';
import { strengthAndEndurance } from './advanced/strengthAndEndurance';
import { weightedCalisthenics } from './advanced/weightedCalisthenics';
import { fifteenMinuteHabit } from './beginner/fifteenMinuteHabit';
import { gymTour } from './beginner/gymTour';
import { machineFoundations } from './beginner/machineFoundations';
import { machinesAndWalk } from './beginner/machinesAndWalk';
import { twoDumbbells } from './beginner/twoDumbbells';
import { walkAndStrengthen } from './beginner/walkAndStrengthen';
import { bodyweightIntervals } from './intermediate/bodyweightIntervals';
import { classicUpperLower } from './intermediate/classicUpperLower';
import { dumbbellAndBench } from './intermediate/dumbbellAndBench';
import { liftTwoCardioTwo } from './intermediate/liftTwoCardioTwo';
import { oneKettlebell } from './intermediate/oneKettlebell';
import { upperLowerFinishers } from './intermediate/upperLowerFinishers';

export const families: readonly Family[] = [
  machinesAndWalk,
  walkAndStrengthen,
  machineFoundations,
  twoDumbbells,
  gymTour,
  fifteenMinuteHabit,
  upperLowerFinishers,
  bodyweightIntervals,
  classicUpperLower,
  dumbbellAndBench,
  liftTwoCardioTwo,
  oneKettlebell,
  keepYourStrength,
  kettlebellDensity,
  pushPullLegs,
  weightedCalisthenics,
  strengthAndEndurance,
  calisthenicsSkills,
];
