import { variations } from './definition';

export const bridges = variations(
  { pattern: 'hinge', muscles: ['glutes'], secondaryMuscles: ['hamstrings'] },
  {
    'glute-bridge': {
      name: 'Glute bridge',
      setUp: "Lie on your back, knees bent and heels a hand's length from your hips.",
      cues: [
        'Press through your heels until knees, hips and shoulders line up.',
        'Squeeze for a second without arching your back.',
      ],
      swaps: ['hip-hinge', 'dumbbell-glute-bridge', 'single-leg-glute-bridge'],
    },
    'single-leg-glute-bridge': {
      name: 'Single-leg glute bridge',
      perSide: true,
      setUp: 'Lie on your back with one foot planted and the other leg held in the air.',
      cues: [
        'Lift until the working hip is straight.',
        'Do not let the free side of your pelvis drop.',
      ],
      swaps: ['glute-bridge', 'single-leg-hip-thrust', 'dumbbell-glute-bridge'],
    },
    'single-leg-hip-thrust': {
      name: 'Single-leg hip thrust',
      perSide: true,
      from: 'intermediate',
      setUp:
        'Rest your shoulder blades on a sofa or a chair set against a wall, with one foot planted.',
      cues: [
        'Lower your hips almost to the floor.',
        'Drive up until your body is level, chin tucked.',
      ],
      swaps: ['single-leg-glute-bridge', 'dumbbell-hip-thrust', 'hip-thrust'],
    },
    'dumbbell-glute-bridge': {
      name: 'Dumbbell glute bridge',
      equipment: ['dumbbells'],
      setUp: 'Lie on your back, knees bent, and hold a dumbbell across your hips.',
      cues: ['Keep your ribs down as you lift.', 'Pause at the top of every rep.'],
      swaps: ['glute-bridge', 'dumbbell-hip-thrust', 'hip-thrust'],
    },
    'dumbbell-hip-thrust': {
      name: 'Dumbbell hip thrust',
      equipment: ['dumbbells', 'bench'],
      setUp:
        'Sit with your shoulder blades on the edge of a bench and a dumbbell across your hips.',
      cues: [
        'Lift until your shins are upright and your body is level.',
        'Look forward, not at the ceiling.',
      ],
      swaps: ['hip-thrust', 'dumbbell-glute-bridge', 'single-leg-hip-thrust'],
    },
    'hip-thrust': {
      name: 'Barbell hip thrust',
      equipment: ['barbell', 'bench'],
      setUp: 'Sit against a bench and roll a padded bar into the crease of your hips.',
      cues: [
        'Drive through your heels until your hips are fully open.',
        'Tuck your chin and tailbone and hold for a second.',
      ],
      swaps: ['dumbbell-hip-thrust', 'dumbbell-glute-bridge', 'single-leg-glute-bridge'],
    },
  },
);
