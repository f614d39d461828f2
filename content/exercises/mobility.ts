import { variations } from './definition';

export const mobility = variations(
  { pattern: 'mobility', muscles: ['shoulders'], timed: true },
  {
    'arm-circles': {
      name: 'Arm circles',
      setUp: 'Stand with your arms stretched out to the sides.',
      cues: ['Start with small circles and let them grow.', 'Change direction halfway.'],
      swaps: ['wall-slide', 'open-book'],
    },
    'wall-slide': {
      name: 'Wall slide',
      setUp: 'Stand with your back on a wall and your arms against it in a W.',
      cues: [
        'Slide your arms up as far as they stay near the wall.',
        'Keep your ribs from flaring.',
      ],
      swaps: ['arm-circles', 'open-book'],
    },
    'leg-swings': {
      name: 'Leg swings',
      muscles: ['hamstrings', 'glutes'],
      perSide: true,
      setUp: 'Stand side-on to a wall with one hand on it.',
      cues: [
        'Swing the outer leg forward and back, a little higher each time.',
        'Keep your trunk upright.',
      ],
      swaps: ['lunge-and-reach', 'hip-flexor-stretch'],
    },
    'cat-cow': {
      name: 'Cat-cow',
      muscles: ['back', 'core'],
      setUp: 'Kneel on all fours, hands under shoulders.',
      cues: [
        'Breathe out and round your back towards the ceiling.',
        'Breathe in and let it dip as your chest lifts.',
      ],
      swaps: ['open-book', 'downward-dog'],
    },
    'open-book': {
      name: 'Open book',
      muscles: ['back', 'chest'],
      perSide: true,
      setUp: 'Lie on one side with your knees bent and both arms straight out in front.',
      cues: [
        'Sweep the top arm over to the floor behind, following it with your eyes.',
        'Keep your knees together.',
      ],
      swaps: ['cat-cow', 'wall-slide'],
    },
    'lunge-and-reach': {
      name: 'Lunge and reach',
      muscles: ['glutes', 'back'],
      perSide: true,
      setUp: 'Take a long lunge with both hands on the floor inside your front foot.',
      cues: [
        'Turn and reach the inner arm to the ceiling.',
        'Keep your back leg long and move with your breath.',
      ],
      swaps: ['hip-flexor-stretch', 'leg-swings'],
    },
    inchworm: {
      name: 'Inchworm',
      muscles: ['hamstrings', 'core'],
      setUp: 'Stand, fold forward and put your hands on the floor, bending your knees as needed.',
      cues: ['Walk your hands out to a plank.', 'Walk them back and roll up to standing.'],
      swaps: ['downward-dog', 'cat-cow'],
    },
    'downward-dog': {
      name: 'Downward dog',
      muscles: ['hamstrings', 'calves'],
      setUp: 'From all fours, lift your hips up and back.',
      cues: [
        'Lengthen your back first, then straighten your knees.',
        'Press one heel down at a time.',
      ],
      swaps: ['inchworm', 'cat-cow'],
    },
    'hip-flexor-stretch': {
      name: 'Kneeling hip stretch',
      muscles: ['quadriceps'],
      perSide: true,
      setUp: 'Kneel on one knee, on a cushion, with the other foot in front.',
      cues: [
        'Tuck your tailbone and squeeze the glute of the kneeling leg.',
        'Ease forward only until the front of the hip stretches.',
      ],
      swaps: ['lunge-and-reach', 'leg-swings'],
    },
    'deep-squat-hold': {
      name: 'Deep squat hold',
      muscles: ['glutes', 'quadriceps'],
      setUp: 'Sink into your lowest squat, holding a door frame if you tip back.',
      cues: ['Ease your knees apart with your elbows.', 'Keep your heels down and breathe slowly.'],
      swaps: ['lunge-and-reach', 'hip-flexor-stretch'],
    },
  },
);
