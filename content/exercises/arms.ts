import { variations } from './definition';

export const arms = variations(
  { pattern: 'isolation', muscles: ['biceps'] },
  {
    'dumbbell-curl': {
      name: 'Dumbbell curl',
      equipment: ['dumbbells'],
      setUp: 'Stand with a dumbbell at each side, palms forward.',
      cues: ['Curl with your elbows beside your ribs.', 'Lower until your arms are straight.'],
      swaps: ['cable-curl', 'band-curl'],
    },
    'hammer-curl': {
      name: 'Hammer curl',
      equipment: ['dumbbells'],
      secondaryMuscles: ['forearms'],
      setUp: 'Stand with a dumbbell at each side, palms facing your legs.',
      cues: ['Curl with your thumbs on top.', 'Keep your shoulders back and still.'],
      swaps: ['dumbbell-curl', 'cable-curl', 'band-curl'],
    },
    'cable-curl': {
      name: 'Cable curl',
      equipment: ['cables'],
      setUp: 'Face a low pulley and hold the bar underhand.',
      cues: [
        'Bring the bar to your shoulders, elbows fixed.',
        'Keep tension on the cable at the bottom.',
      ],
      swaps: ['dumbbell-curl', 'band-curl'],
    },
    'band-curl': {
      name: 'Band curl',
      equipment: ['band'],
      setUp: 'Stand on the band and hold its ends with your palms forward.',
      cues: ['Curl all the way up and squeeze.', 'Do not let the band snap your arms down.'],
      swaps: ['dumbbell-curl', 'cable-curl'],
    },
    'triceps-pushdown': {
      name: 'Triceps pushdown',
      equipment: ['cables'],
      muscles: ['triceps'],
      setUp: 'Face a high pulley and hold the rope with your elbows at your sides.',
      cues: ['Straighten your arms and spread the rope.', 'Move only your forearms.'],
      swaps: ['band-pushdown', 'overhead-triceps-extension'],
    },
    'band-pushdown': {
      name: 'Band pushdown',
      equipment: ['band'],
      muscles: ['triceps'],
      setUp: 'Anchor the band over the top of a shut door and hold it at chest height.',
      cues: [
        'Push down until your elbows are straight.',
        'Keep your upper arms against your ribs.',
      ],
      swaps: ['triceps-pushdown', 'overhead-triceps-extension'],
    },
    'overhead-triceps-extension': {
      name: 'Overhead triceps extension',
      equipment: ['dumbbells'],
      muscles: ['triceps'],
      setUp: 'Hold one dumbbell overhead, both palms under its top end.',
      cues: [
        'Lower it behind your head with your elbows pointing forward.',
        'Keep your ribs down as you straighten.',
      ],
      swaps: ['lying-triceps-extension', 'triceps-pushdown', 'band-pushdown'],
    },
    'lying-triceps-extension': {
      name: 'Lying triceps extension',
      equipment: ['dumbbells'],
      muscles: ['triceps'],
      setUp: 'Lie on the floor or a bench with a dumbbell over each shoulder, palms facing in.',
      cues: [
        'Bend your elbows to lower the weights beside your ears.',
        'Keep your upper arms still.',
      ],
      swaps: ['overhead-triceps-extension', 'triceps-pushdown', 'band-pushdown'],
    },
  },
);
