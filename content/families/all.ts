import type { Family } from '../programs/notation';
import { busySeason } from './advanced/busySeason';
import { calisthenicsSkills } from './advanced/calisthenicsSkills';
import { highFrequency } from './advanced/highFrequency';
import { highVolumeDumbbells } from './advanced/highVolumeDumbbells';
import { hillsAndDumbbells } from './advanced/hillsAndDumbbells';
import { keepYourStrength } from './advanced/keepYourStrength';
import { kettlebellDensity } from './advanced/kettlebellDensity';
import { loadedHiking } from './advanced/loadedHiking';
import { loadedMobility } from './advanced/loadedMobility';
import { powerAndSpeed } from './advanced/powerAndSpeed';
import { pushPullLegs } from './advanced/pushPullLegs';
import { ropeAndBodyweight } from './advanced/ropeAndBodyweight';
import { sledRowCarry } from './advanced/sledRowCarry';
import { splitAndSteady } from './advanced/splitAndSteady';
import { strengthAndEndurance } from './advanced/strengthAndEndurance';
import { strengthAndSize } from './advanced/strengthAndSize';
import { weakPointBlocks } from './advanced/weakPointBlocks';
import { weightedCalisthenics } from './advanced/weightedCalisthenics';
import { bandBuilder } from './beginner/bandBuilder';
import { bodyweightLadders } from './beginner/bodyweightLadders';
import { cardioSampler } from './beginner/cardioSampler';
import { chairStrength } from './beginner/chairStrength';
import { deskDayReset } from './beginner/deskDayReset';
import { dumbbellAndCable } from './beginner/dumbbellAndCable';
import { fifteenMinuteHabit } from './beginner/fifteenMinuteHabit';
import { firstBarbell } from './beginner/firstBarbell';
import { gluteFoundations } from './beginner/gluteFoundations';
import { gymTour } from './beginner/gymTour';
import { machineFoundations } from './beginner/machineFoundations';
import { machinesAndWalk } from './beginner/machinesAndWalk';
import { quietCircuits } from './beginner/quietCircuits';
import { returnToTraining } from './beginner/returnToTraining';
import { rideAndLift } from './beginner/rideAndLift';
import { standingBand } from './beginner/standingBand';
import { stationCircuit } from './beginner/stationCircuit';
import { strengthAndBalance } from './beginner/strengthAndBalance';
import { twoDumbbells } from './beginner/twoDumbbells';
import { walkAndStrengthen } from './beginner/walkAndStrengthen';
import { walkToJog } from './beginner/walkToJog';
import { barCalisthenics } from './intermediate/barCalisthenics';
import { bodyweightIntervals } from './intermediate/bodyweightIntervals';
import { classicUpperLower } from './intermediate/classicUpperLower';
import { coreAndMobility } from './intermediate/coreAndMobility';
import { dumbbellAndBench } from './intermediate/dumbbellAndBench';
import { dumbbellComplexes } from './intermediate/dumbbellComplexes';
import { everydayAthlete } from './intermediate/everydayAthlete';
import { fiveDayHybrid } from './intermediate/fiveDayHybrid';
import { glutePriority } from './intermediate/glutePriority';
import { heavyLightMedium } from './intermediate/heavyLightMedium';
import { hotelRoom } from './intermediate/hotelRoom';
import { kettlebellConditioning } from './intermediate/kettlebellConditioning';
import { liftTwoCardioTwo } from './intermediate/liftTwoCardioTwo';
import { oneKettlebell } from './intermediate/oneKettlebell';
import { rowAndLift } from './intermediate/rowAndLift';
import { shadowBoxing } from './intermediate/shadowBoxing';
import { slowReps } from './intermediate/slowReps';
import { strongerRunner } from './intermediate/strongerRunner';
import { supersetAndClimb } from './intermediate/supersetAndClimb';
import { torsoAndLimbs } from './intermediate/torsoAndLimbs';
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
  rideAndLift,
  walkToJog,
  stationCircuit,
  quietCircuits,
  standingBand,
  firstBarbell,
  dumbbellAndCable,
  gluteFoundations,
  bodyweightLadders,
  bandBuilder,
  strengthAndBalance,
  cardioSampler,
  returnToTraining,
  deskDayReset,
  chairStrength,
  rowAndLift,
  supersetAndClimb,
  kettlebellConditioning,
  dumbbellComplexes,
  shadowBoxing,
  heavyLightMedium,
  fiveDayHybrid,
  glutePriority,
  torsoAndLimbs,
  barCalisthenics,
  slowReps,
  everydayAthlete,
  strongerRunner,
  coreAndMobility,
  hotelRoom,
  sledRowCarry,
  splitAndSteady,
  ropeAndBodyweight,
  hillsAndDumbbells,
  strengthAndSize,
  highFrequency,
  weakPointBlocks,
  highVolumeDumbbells,
  powerAndSpeed,
  busySeason,
  loadedMobility,
  loadedHiking,
];
