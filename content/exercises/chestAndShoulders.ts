import { variations } from './definition';

export const chestAndShoulders = variations(
  { pattern: 'isolation', muscles: ['shoulders'] },
  {
    'dumbbell-fly': {
      name: 'Dumbbell fly',
      equipment: ['dumbbells', 'bench'],
      muscles: ['chest'],
      setUp: 'Lie on a bench with light dumbbells over your chest, palms facing each other.',
      cues: [
        'Open your arms wide with a fixed bend in the elbows.',
        'Stop level with your chest and hug them back together.',
      ],
      swaps: ['cable-fly', 'pec-deck', 'band-fly'],
    },
    'cable-fly': {
      name: 'Cable fly',
      equipment: ['cables'],
      muscles: ['chest'],
      setUp: 'Stand a step ahead of two shoulder-high pulleys with your arms wide.',
      cues: [
        'Sweep your hands together in front of your breastbone.',
        'Open slowly until your chest stretches.',
      ],
      swaps: ['pec-deck', 'dumbbell-fly', 'band-fly'],
    },
    'pec-deck': {
      name: 'Chest fly machine',
      equipment: ['machines'],
      muscles: ['chest'],
      setUp: 'Set the seat so that your hands are just below shoulder height.',
      cues: [
        'Bring the handles together with your back on the pad.',
        'Do not let the stack pull your arms far behind you.',
      ],
      swaps: ['cable-fly', 'dumbbell-fly', 'band-fly'],
    },
    'band-fly': {
      name: 'Band chest fly',
      equipment: ['band'],
      muscles: ['chest'],
      setUp: 'Anchor the band behind you at chest height and hold its ends with your arms wide.',
      cues: ['Bring your hands together with your elbows barely bent.', 'Squeeze for a second.'],
      swaps: ['cable-fly', 'dumbbell-fly', 'push-up'],
    },
    'dumbbell-pullover': {
      name: 'Dumbbell pullover',
      equipment: ['dumbbells'],
      muscles: ['back'],
      setUp: 'Lie on the floor or a bench, holding one dumbbell over your chest with both hands.',
      cues: [
        'Reach it back over your head with nearly straight arms.',
        'Keep your ribs down as you pull it over again.',
      ],
      swaps: ['straight-arm-pulldown', 'band-pulldown', 'prone-pulldown'],
    },
    'straight-arm-pulldown': {
      name: 'Straight-arm pulldown',
      equipment: ['cables'],
      muscles: ['back'],
      setUp: "Face a high pulley, lean forward a little and hold the bar at arm's length.",
      cues: ['Sweep the bar down to your thighs.', 'Keep your elbows from bending.'],
      swaps: ['dumbbell-pullover', 'band-pulldown'],
    },
    'lateral-raise': {
      name: 'Dumbbell lateral raise',
      equipment: ['dumbbells'],
      setUp: 'Stand with light dumbbells at your sides, elbows soft.',
      cues: [
        'Lift out and slightly forward to shoulder height.',
        'Lead with your elbows and do not swing.',
      ],
      swaps: ['band-lateral-raise'],
    },
    'band-lateral-raise': {
      name: 'Band lateral raise',
      equipment: ['band'],
      setUp: 'Stand on a light band with an end in each hand.',
      cues: ['Raise your arms sideways to shoulder height.', 'Keep your neck long.'],
      swaps: ['lateral-raise', 'prone-y-raise'],
    },
    'rear-delt-fly': {
      name: 'Bent-over reverse fly',
      equipment: ['dumbbells'],
      setUp: 'Hinge forward with light dumbbells hanging under your chest.',
      cues: ['Open your arms wide, as if reaching for the walls.', 'Keep your trunk still.'],
      swaps: ['face-pull', 'band-pull-apart', 'prone-y-raise'],
    },
    'face-pull': {
      name: 'Face pull',
      equipment: ['cables'],
      secondaryMuscles: ['back'],
      setUp: 'Set a rope at head height and hold its ends with your thumbs towards you.',
      cues: [
        'Pull towards your eyes, spreading the rope.',
        'Finish with your knuckles beside your ears.',
      ],
      swaps: ['band-pull-apart', 'rear-delt-fly'],
    },
    'band-pull-apart': {
      name: 'Band pull-apart',
      equipment: ['band'],
      secondaryMuscles: ['back'],
      setUp: 'Hold a light band at shoulder height with straight arms.',
      cues: [
        'Spread your arms until the band touches your chest.',
        'Do not shrug or arch your back.',
      ],
      swaps: ['face-pull', 'rear-delt-fly', 'prone-y-raise'],
    },
    'prone-y-raise': {
      name: 'Prone Y raise',
      secondaryMuscles: ['back'],
      setUp: 'Lie face down with your arms overhead in a Y, thumbs up.',
      cues: [
        'Lift your arms from the shoulder blades and hold for a second.',
        'Keep your forehead near the floor.',
      ],
      swaps: ['band-pull-apart', 'rear-delt-fly', 'face-pull'],
    },
  },
);
