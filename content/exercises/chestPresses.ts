import { variations } from './definition';

export const chestPresses = variations(
  { pattern: 'horizontal_push', muscles: ['chest'], secondaryMuscles: ['shoulders', 'triceps'] },
  {
    'band-chest-press': {
      name: 'Band chest press',
      equipment: ['band'],
      setUp: 'Pass the band behind your upper back and hold an end beside each armpit.',
      cues: ['Press forward until your arms are straight.', 'Let your hands come back slowly.'],
      swaps: ['incline-push-up', 'cable-chest-press', 'dumbbell-floor-press'],
    },
    'dumbbell-floor-press': {
      name: 'Dumbbell floor press',
      equipment: ['dumbbells'],
      setUp: 'Lie on the floor, knees bent, with a dumbbell over each shoulder.',
      cues: [
        'Lower until your upper arms rest lightly on the floor.',
        'Keep your wrists stacked over your elbows.',
      ],
      swaps: ['dumbbell-bench-press', 'push-up', 'band-chest-press'],
    },
    'kettlebell-floor-press': {
      name: 'Kettlebell floor press',
      equipment: ['kettlebell'],
      perSide: true,
      setUp:
        'Lie on your back with the kettlebell in one hand, resting on the outside of your forearm.',
      cues: ['Press straight up with a straight wrist.', 'Keep both shoulders on the floor.'],
      swaps: ['dumbbell-floor-press', 'push-up'],
    },
    'dumbbell-bench-press': {
      name: 'Dumbbell bench press',
      equipment: ['dumbbells', 'bench'],
      setUp: 'Sit with the dumbbells on your thighs, then lie back and bring them over your chest.',
      cues: [
        'Draw your shoulder blades together.',
        'Lower to the sides of your chest, then press up and slightly in.',
      ],
      swaps: ['bench-press', 'machine-chest-press', 'dumbbell-floor-press', 'push-up'],
    },
    'incline-dumbbell-press': {
      name: 'Incline dumbbell press',
      equipment: ['dumbbells', 'bench'],
      setUp: 'Set the bench to about 30 degrees and start with the dumbbells over your shoulders.',
      cues: [
        'Lower towards your upper chest with upright forearms.',
        'Keep your hips on the seat.',
      ],
      swaps: ['incline-bench-press', 'dumbbell-bench-press', 'decline-push-up'],
    },
    'bench-press': {
      name: 'Bench press',
      equipment: ['barbell', 'bench'],
      setUp:
        'Lie with your eyes under the bar and your feet planted, with safety bars set or a spotter.',
      cues: [
        'Pin your shoulder blades back and down.',
        'Touch the bar to your lower chest without bouncing.',
        'Press up and back over your shoulders.',
      ],
      swaps: ['dumbbell-bench-press', 'machine-chest-press', 'dumbbell-floor-press', 'push-up'],
    },
    'incline-bench-press': {
      name: 'Incline bench press',
      equipment: ['barbell', 'bench'],
      from: 'intermediate',
      setUp:
        'Set a bench to about 30 degrees inside the safety bars and grip just wider than your shoulders.',
      cues: [
        'Bring the bar to a point just below your collarbones.',
        'Keep your elbows under the bar.',
      ],
      swaps: ['incline-dumbbell-press', 'bench-press', 'decline-push-up'],
    },
    'machine-chest-press': {
      name: 'Chest press machine',
      equipment: ['machines'],
      setUp: 'Set the seat so that the handles are level with the middle of your chest.',
      cues: [
        'Keep your shoulders on the pad as you press.',
        'Return until you feel a light stretch across your chest.',
      ],
      swaps: ['dumbbell-bench-press', 'cable-chest-press', 'band-chest-press', 'incline-push-up'],
    },
    'cable-chest-press': {
      name: 'Standing cable press',
      equipment: ['cables'],
      setUp:
        'Stand in a split stance with your back to two chest-high pulleys, a handle in each hand.',
      cues: [
        'Press forward and bring your hands together.',
        'Keep your trunk still as the cables pull back.',
      ],
      swaps: ['machine-chest-press', 'band-chest-press', 'push-up'],
    },
  },
);
