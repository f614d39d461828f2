import { variations } from './definition';

export const pushUps = variations(
  { pattern: 'horizontal_push', muscles: ['chest'], secondaryMuscles: ['shoulders', 'triceps'] },
  {
    'wall-push-up': {
      name: 'Wall push-up',
      setUp: 'Put your hands on a wall at chest height and walk your feet back a long step.',
      cues: [
        'Bring your chest to the wall with your body in one line.',
        'Step further back when it gets easy.',
      ],
      swaps: ['incline-push-up', 'band-chest-press', 'machine-chest-press'],
    },
    'incline-push-up': {
      name: 'Incline push-up',
      setUp:
        'Put your hands on a worktop, a bench or a chair set against a wall, and walk your feet back.',
      cues: [
        'Lower your chest to the edge, elbows angled back.',
        'Squeeze your glutes so your hips do not sag.',
      ],
      swaps: ['knee-push-up', 'wall-push-up', 'machine-chest-press'],
    },
    'knee-push-up': {
      name: 'Knee push-up',
      setUp:
        'Kneel with your hands under your shoulders and your body straight from knees to head.',
      cues: ['Lower your chest and hips together.', 'Press until your arms are straight.'],
      swaps: ['incline-push-up', 'push-up', 'machine-chest-press'],
    },
    'push-up': {
      name: 'Push-up',
      setUp: 'Start in a high plank, hands just wider than your shoulders.',
      cues: [
        'Lower until your chest is a fist from the floor.',
        'Keep your elbows about 45 degrees from your sides.',
        'Rise in one piece.',
      ],
      swaps: ['knee-push-up', 'incline-push-up', 'dumbbell-floor-press', 'machine-chest-press'],
    },
    'diamond-push-up': {
      name: 'Diamond push-up',
      from: 'intermediate',
      setUp: 'Start in a high plank with your hands close together under your breastbone.',
      cues: [
        'Brush your ribs with your elbows on the way down.',
        'Move your hands apart a little if your wrists complain.',
      ],
      swaps: ['push-up', 'decline-push-up', 'dip'],
    },
    'decline-push-up': {
      name: 'Feet-raised push-up',
      from: 'intermediate',
      setUp: 'Put your toes on a steady chair and your hands on the floor under your shoulders.',
      cues: [
        'Brace hard so that your lower back stays flat.',
        'Lower until your nose nearly touches the floor.',
      ],
      swaps: ['push-up', 'incline-dumbbell-press', 'weighted-push-up'],
    },
    'archer-push-up': {
      name: 'Archer push-up',
      from: 'advanced',
      perSide: true,
      setUp: 'Start in a high plank with your hands very wide, fingers turned out.',
      cues: [
        'Lower towards one hand while the other arm stays straight.',
        'Keep your hips square to the floor.',
      ],
      swaps: ['decline-push-up', 'weighted-push-up', 'ring-push-up'],
    },
    'weighted-push-up': {
      name: 'Backpack push-up',
      equipment: ['backpack'],
      from: 'intermediate',
      setUp: 'Wear a packed backpack high on your back, straps tight, and take a high plank.',
      cues: ['Go as deep as you would with no load.', 'End the set when your hips start to sag.'],
      swaps: ['decline-push-up', 'dumbbell-bench-press', 'push-up'],
    },
    'ring-push-up': {
      name: 'Ring push-up',
      equipment: ['rings'],
      from: 'intermediate',
      setUp: "Hang the rings a hand's length above the floor and take a high plank on them.",
      cues: [
        'Keep the rings close as you sink between them.',
        'Turn your palms forward at the top.',
      ],
      swaps: ['decline-push-up', 'push-up', 'dumbbell-bench-press'],
    },
    dip: {
      name: 'Dip',
      equipment: ['dip_bars'],
      from: 'intermediate',
      setUp: 'Support yourself on straight arms between the bars.',
      cues: [
        'Lean forward and lower until your upper arms are level.',
        'Keep your shoulders away from your ears.',
      ],
      swaps: ['diamond-push-up', 'ring-dip', 'machine-chest-press'],
    },
    'ring-dip': {
      name: 'Ring dip',
      equipment: ['rings'],
      from: 'advanced',
      setUp: 'Hold a steady support on chest-high rings, arms straight.',
      cues: [
        'Keep the rings brushing your sides.',
        'Lower only as far as your shoulders are comfortable.',
      ],
      swaps: ['dip', 'ring-push-up', 'diamond-push-up'],
    },
  },
);
