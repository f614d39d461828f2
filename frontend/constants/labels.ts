import type { ProgramSort } from '@gym/domain/contracts/catalogue';
import type { Equipment, Muscle } from '@gym/domain/contracts/exercises';
import type { Goal, Level, Location } from '@gym/domain/contracts/programs';

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const GOAL_LABELS: Record<Goal, string> = {
  lose_weight: 'Lose weight',
  gain_muscle: 'Gain muscle',
  stay_fit: 'Stay fit',
};

export const LOCATION_LABELS: Record<Location, string> = { gym: 'Gym', home: 'Home' };

export const SORT_LABELS: Record<ProgramSort, string> = {
  recommended: 'Recommended',
  most_followed: 'Most followed',
  newest: 'Newest',
  shortest: 'Shortest',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  dumbbells: 'Dumbbells',
  band: 'Resistance band',
  kettlebell: 'Kettlebell',
  bench: 'Bench',
  pull_up_bar: 'Pull-up bar',
  step: 'Step',
  jump_rope: 'Skipping rope',
  rings: 'Rings',
  parallettes: 'Parallettes',
  backpack: 'Backpack',
  barbell: 'Barbell',
  trap_bar: 'Trap bar',
  machines: 'Machines',
  cables: 'Cables',
  dip_bars: 'Dip bars',
  medicine_ball: 'Medicine ball',
  box: 'Box',
  sled: 'Sled',
  treadmill: 'Treadmill',
  bike: 'Bike',
  rower: 'Rower',
  elliptical: 'Cross-trainer',
  stair_climber: 'Stair climber',
};

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  quadriceps: 'Quadriceps',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  calves: 'Calves',
  core: 'Core',
};
