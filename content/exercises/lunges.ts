import { variations } from './definition';

export const lunges = variations(
  { pattern: 'lunge', muscles: ['quadriceps'], secondaryMuscles: ['glutes'], perSide: true },
  {
    'split-squat': {
      name: 'Split squat',
      setUp:
        'Take a long step forward and stay there, back heel lifted, near a wall if you need it.',
      cues: ['Lower your back knee straight towards the floor.', 'Push up through the front foot.'],
      swaps: ['reverse-lunge', 'step-up', 'dumbbell-split-squat'],
    },
    'reverse-lunge': {
      name: 'Reverse lunge',
      setUp: 'Stand tall with feet hip-width apart and clear floor behind you.',
      cues: [
        'Step back and lower until the back knee nearly touches.',
        'Keep your weight on the front leg and use it to stand.',
      ],
      swaps: ['split-squat', 'step-up', 'dumbbell-reverse-lunge'],
    },
    'lateral-lunge': {
      name: 'Side lunge',
      setUp: 'Stand with feet together and room to one side.',
      cues: [
        'Step wide and sit back over that heel, other leg straight.',
        'Keep both feet flat and pointing forward.',
      ],
      swaps: ['reverse-lunge', 'split-squat', 'cossack-squat'],
    },
    'cossack-squat': {
      name: 'Cossack squat',
      from: 'intermediate',
      setUp: 'Stand with your feet twice shoulder-width apart.',
      cues: [
        'Sink onto one heel and let the toes of the straight leg turn up.',
        'Go only as low as you can with a long back.',
      ],
      swaps: ['lateral-lunge', 'split-squat'],
    },
    'bulgarian-split-squat': {
      name: 'Bulgarian split squat',
      from: 'intermediate',
      setUp:
        'Stand a long stride in front of a chair set against a wall and rest one foot on its seat.',
      cues: [
        'Lower until your front thigh is level.',
        'The back leg only balances: the front one lifts.',
      ],
      swaps: ['split-squat', 'dumbbell-bulgarian-split-squat', 'reverse-lunge'],
    },
    'dumbbell-split-squat': {
      name: 'Dumbbell split squat',
      equipment: ['dumbbells'],
      setUp: 'Hold a dumbbell at each side and set your feet a long stride apart.',
      cues: ['Drop straight down, not forward.', 'Keep the front heel heavy as you rise.'],
      swaps: ['dumbbell-reverse-lunge', 'split-squat', 'dumbbell-step-up'],
    },
    'dumbbell-bulgarian-split-squat': {
      name: 'Dumbbell Bulgarian split squat',
      equipment: ['dumbbells'],
      from: 'intermediate',
      setUp:
        'With a dumbbell in each hand, rest the top of one foot on a bench or steady chair behind you.',
      cues: [
        'Lean forward slightly and lower the back knee towards the floor.',
        'Start with your weaker leg and match it with the other.',
      ],
      swaps: ['dumbbell-split-squat', 'bulgarian-split-squat', 'dumbbell-step-up'],
    },
    'dumbbell-reverse-lunge': {
      name: 'Dumbbell reverse lunge',
      equipment: ['dumbbells'],
      setUp: 'Stand tall with a dumbbell hanging at each side.',
      cues: [
        'Step back far enough for both knees to make right angles.',
        'Pull yourself up with the front leg.',
      ],
      swaps: ['dumbbell-split-squat', 'kettlebell-reverse-lunge', 'reverse-lunge'],
    },
    'dumbbell-walking-lunge': {
      name: 'Dumbbell walking lunge',
      equipment: ['dumbbells'],
      from: 'intermediate',
      setUp: 'Hold a dumbbell at each side at the end of a clear stretch of floor.',
      cues: [
        'Step on two rails, not a tightrope.',
        'Lower softly, then rise straight into the next stride.',
      ],
      swaps: ['dumbbell-reverse-lunge', 'dumbbell-split-squat', 'reverse-lunge'],
    },
    'kettlebell-reverse-lunge': {
      name: 'Kettlebell reverse lunge',
      equipment: ['kettlebell'],
      setUp: 'Hold one kettlebell at your chest with both hands.',
      cues: [
        'Stay upright as you step back and down.',
        'Finish each rep standing tall, feet together.',
      ],
      swaps: ['dumbbell-reverse-lunge', 'reverse-lunge'],
    },
    'step-up': {
      name: 'Step-up',
      equipment: ['step'],
      setUp: 'Face a firm step no higher than your knee and put one whole foot on it.',
      cues: ['Lean in and lift with the top leg, with no hop from the floor.', 'Step down slowly.'],
      swaps: ['split-squat', 'reverse-lunge', 'dumbbell-step-up'],
    },
    'dumbbell-step-up': {
      name: 'Dumbbell step-up',
      equipment: ['dumbbells', 'step'],
      setUp: 'Hold a dumbbell at each side and plant one foot on a knee-high step.',
      cues: [
        'Straighten the top leg fully before the other foot lands.',
        'Take two seconds to come down.',
      ],
      swaps: ['dumbbell-split-squat', 'step-up', 'backpack-step-up'],
    },
    'backpack-step-up': {
      name: 'Backpack step-up',
      equipment: ['backpack', 'step'],
      setUp: 'Wear your pack with its straps tight and put one foot on a firm step.',
      cues: [
        'Press through the top heel and stand tall.',
        'Lower as quietly as you would down a steep path.',
      ],
      swaps: ['dumbbell-step-up', 'step-up', 'reverse-lunge'],
    },
  },
);
