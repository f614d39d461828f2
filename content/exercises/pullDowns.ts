import { variations } from './definition';

export const pullDowns = variations(
  { pattern: 'vertical_pull', muscles: ['back'], secondaryMuscles: ['biceps'] },
  {
    'prone-pulldown': {
      name: 'Prone towel pulldown',
      secondaryMuscles: [],
      setUp: 'Lie face down with your arms overhead, holding a towel taut just off the floor.',
      cues: [
        'Try to tear the towel apart as you pull it to your collarbones.',
        'Lift your chest only slightly and look at the floor.',
      ],
      swaps: ['band-pulldown', 'doorway-row', 'lat-pulldown'],
    },
    'band-pulldown': {
      name: 'Band pulldown',
      equipment: ['band'],
      setUp:
        'Anchor the band over the top of a shut door and kneel or sit facing it, arms overhead.',
      cues: [
        'Pull your elbows down to your sides.',
        'Let your arms rise slowly to a full stretch.',
      ],
      swaps: ['lat-pulldown', 'band-row', 'prone-pulldown'],
    },
    'lat-pulldown': {
      name: 'Lat pulldown',
      equipment: ['cables'],
      setUp: 'Lock your thighs under the pads and grip the bar a little wider than your shoulders.',
      cues: [
        'Lean back slightly and pull the bar to your upper chest.',
        'Think of driving your elbows into your pockets.',
      ],
      swaps: ['assisted-pull-up', 'band-pulldown', 'pull-up'],
    },
    'assisted-pull-up': {
      name: 'Assisted pull-up',
      equipment: ['machines'],
      load: 'assisted',
      setUp:
        'Choose a counterweight, take the handles and kneel on the pad. More weight makes it easier.',
      cues: [
        'Pull until your chin is above your hands.',
        'Let the pad sink until you hang from straight arms.',
      ],
      swaps: ['lat-pulldown', 'band-assisted-pull-up', 'band-pulldown'],
    },
    'band-assisted-pull-up': {
      name: 'Band-assisted pull-up',
      equipment: ['pull_up_bar', 'band'],
      setUp: 'Loop a band over the bar and put one foot in it.',
      cues: [
        'Start by pulling your shoulders down.',
        'Do not bounce out of the bottom. Use a thinner band as you improve.',
      ],
      swaps: ['assisted-pull-up', 'band-pulldown'],
    },
    'pull-up': {
      name: 'Pull-up',
      equipment: ['pull_up_bar'],
      from: 'intermediate',
      setUp: 'Hang from the bar with your palms facing away, hands just wider than your shoulders.',
      cues: [
        'Pull your chest towards the bar without kicking.',
        'Return to a full hang each time.',
      ],
      swaps: ['chin-up', 'band-assisted-pull-up', 'lat-pulldown'],
    },
    'chin-up': {
      name: 'Chin-up',
      equipment: ['pull_up_bar'],
      from: 'intermediate',
      setUp: 'Hang from the bar with your palms facing you, hands shoulder-width apart.',
      cues: [
        'Drive your elbows down until your chin clears the bar.',
        'Keep your legs still and slightly in front.',
      ],
      swaps: ['pull-up', 'band-assisted-pull-up', 'lat-pulldown'],
    },
    'weighted-pull-up': {
      name: 'Weighted pull-up',
      equipment: ['pull_up_bar', 'backpack'],
      from: 'advanced',
      setUp: 'Wear a tightly packed backpack, or a weight belt, and hang from the bar.',
      cues: [
        'Let the load settle before each rep.',
        'Count only reps that go from straight arms to chin over the bar.',
      ],
      swaps: ['pull-up', 'chin-up', 'lat-pulldown'],
    },
  },
);
