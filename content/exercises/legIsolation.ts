import { variations } from './definition';

export const legIsolation = variations(
  { pattern: 'isolation', muscles: ['hamstrings'] },
  {
    'leg-extension': {
      name: 'Leg extension',
      equipment: ['machines'],
      muscles: ['quadriceps'],
      setUp: "Line your knees up with the machine's pivot and set the pad just above your ankles.",
      cues: [
        'Straighten your legs fully and pause.',
        'Hold the handles so your hips stay in the seat.',
      ],
      swaps: ['leg-press', 'split-squat', 'bodyweight-squat'],
    },
    'seated-leg-curl': {
      name: 'Seated leg curl',
      equipment: ['machines'],
      setUp: 'Sit with your knees at the pivot and lock the thigh pad down firmly.',
      cues: [
        'Pull your heels as far under the seat as they go.',
        'Take two seconds to let them back up.',
      ],
      swaps: ['lying-leg-curl', 'sliding-leg-curl'],
    },
    'lying-leg-curl': {
      name: 'Lying leg curl',
      equipment: ['machines'],
      setUp: 'Lie face down with your knees just off the bench and the pad above your heels.',
      cues: [
        'Press your hips into the bench as you curl.',
        'Lower until your legs are almost straight.',
      ],
      swaps: ['seated-leg-curl', 'sliding-leg-curl'],
    },
    'sliding-leg-curl': {
      name: 'Sliding leg curl',
      secondaryMuscles: ['glutes'],
      setUp: 'Lie on your back on a smooth floor with your heels on a towel.',
      cues: [
        'Lift your hips and slide your heels away slowly.',
        'Pull them back without letting your hips sag.',
      ],
      swaps: ['lying-leg-curl', 'single-leg-glute-bridge', 'nordic-curl'],
    },
    'nordic-curl': {
      name: 'Nordic curl',
      from: 'advanced',
      setUp: 'Kneel on a cushion with your heels anchored under something that cannot lift.',
      cues: [
        'Fall forward as slowly as you can, straight from knees to head.',
        'Catch yourself with your hands and push back up.',
      ],
      swaps: ['sliding-leg-curl', 'lying-leg-curl'],
    },
    'hip-abduction': {
      name: 'Hip abduction machine',
      equipment: ['machines'],
      muscles: ['glutes'],
      setUp: 'Sit with the pads against the outsides of your knees.',
      cues: [
        'Push your knees wide and hold for a second.',
        'Come back without letting the stack touch.',
      ],
      swaps: ['band-side-step', 'cable-kickback', 'glute-bridge'],
    },
    'cable-kickback': {
      name: 'Cable glute kickback',
      equipment: ['cables'],
      muscles: ['glutes'],
      perSide: true,
      setUp: 'Strap one ankle to a low pulley and lean forward onto the frame.',
      cues: ['Sweep the leg back from the hip.', 'Stop before your lower back arches.'],
      swaps: ['hip-abduction', 'single-leg-glute-bridge'],
    },
    'band-side-step': {
      name: 'Band side step',
      equipment: ['band'],
      muscles: ['glutes'],
      perSide: true,
      setUp: 'Loop a band above your knees and sit into a quarter squat.',
      cues: [
        'Step sideways with your toes pointing forward.',
        'Keep the band tight as the other foot follows.',
      ],
      swaps: ['hip-abduction', 'single-leg-glute-bridge'],
    },
    'calf-raise': {
      name: 'Calf raise',
      muscles: ['calves'],
      setUp: 'Stand with feet hip-width apart and your fingertips on a wall or chair back.',
      cues: ['Rise as high as you can over your big toes.', 'Take two seconds to lower.'],
      swaps: ['single-leg-calf-raise', 'machine-calf-raise'],
    },
    'single-leg-calf-raise': {
      name: 'Single-leg calf raise',
      muscles: ['calves'],
      perSide: true,
      setUp: 'Stand on one foot with a hand on the wall, on the edge of a stair if you have one.',
      cues: [
        'Keep the knee straight and rise fully.',
        'Pause at the bottom so that you cannot bounce.',
      ],
      swaps: ['calf-raise', 'machine-calf-raise'],
    },
    'machine-calf-raise': {
      name: 'Standing calf raise machine',
      equipment: ['machines'],
      muscles: ['calves'],
      setUp: 'Stand under the pads with the balls of your feet on the edge of the platform.',
      cues: ['Sink into a full stretch and wait a second.', 'Rise with straight knees.'],
      swaps: ['single-leg-calf-raise', 'calf-raise'],
    },
  },
);
