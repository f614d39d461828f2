import { variations } from './definition';

export const trunk = variations(
  { pattern: 'trunk', muscles: ['core'] },
  {
    plank: {
      name: 'Plank',
      timed: true,
      setUp: 'Rest on your forearms and toes, or knees, with your elbows under your shoulders.',
      cues: [
        'Tuck your tailbone and squeeze your glutes.',
        'Breathe steadily and stop when your hips sag.',
      ],
      swaps: ['side-plank', 'hollow-hold'],
    },
    'side-plank': {
      name: 'Side plank',
      timed: true,
      perSide: true,
      setUp: 'Lie on one side, elbow under your shoulder, with your feet or knees stacked.',
      cues: [
        'Lift your hips until your body is straight.',
        'Push the floor away with your forearm.',
      ],
      swaps: ['plank', 'suitcase-carry'],
    },
    'hollow-hold': {
      name: 'Hollow hold',
      timed: true,
      from: 'intermediate',
      setUp: 'Lie on your back with your arms overhead and your legs straight.',
      cues: [
        'Press your lower back down, then lift your shoulders and legs.',
        'Bend your knees if your back leaves the floor.',
      ],
      swaps: ['plank', 'side-plank'],
    },
    'l-sit': {
      name: 'L-sit',
      equipment: ['parallettes'],
      timed: true,
      from: 'advanced',
      secondaryMuscles: ['triceps'],
      setUp: 'Sit between the parallettes and take one in each hand.',
      cues: [
        'Push down hard and lift your legs level in front.',
        'Tuck your knees if you cannot hold them straight.',
      ],
      swaps: ['hollow-hold', 'plank'],
    },
    'dead-bug': {
      name: 'Dead bug',
      perSide: true,
      setUp: 'Lie on your back with your arms up and your knees bent above your hips.',
      cues: [
        'Breathe out as you lower one arm and the opposite leg.',
        'Keep your lower back on the floor.',
      ],
      swaps: ['bird-dog', 'reverse-crunch'],
    },
    'bird-dog': {
      name: 'Bird dog',
      perSide: true,
      setUp: 'Kneel on all fours, hands under shoulders and knees under hips.',
      cues: [
        'Reach one arm and the opposite leg long, not high.',
        'Keep your hips level enough to balance a cup.',
      ],
      swaps: ['dead-bug', 'plank-shoulder-tap'],
    },
    'seated-knee-lift': {
      name: 'Seated knee lift',
      perSide: true,
      setUp: 'Sit tall on the front of a chair, holding its sides.',
      cues: ['Tighten your stomach and lift one knee.', 'Lower it slowly without leaning back.'],
      swaps: ['dead-bug', 'band-pallof-press'],
    },
    'reverse-crunch': {
      name: 'Reverse crunch',
      setUp: 'Lie on your back, arms by your sides and knees bent above your hips.',
      cues: [
        'Curl your hips off the floor towards your ribs.',
        'Unroll slowly, with no swing from the legs.',
      ],
      swaps: ['dead-bug', 'hanging-knee-raise', 'cable-crunch'],
    },
    'plank-shoulder-tap': {
      name: 'Plank shoulder tap',
      perSide: true,
      setUp: 'Start in a high plank with your feet wide.',
      cues: ['Touch each hand to the opposite shoulder in turn.', 'Do not let your hips rock.'],
      swaps: ['bird-dog', 'dead-bug'],
    },
    'pallof-press': {
      name: 'Pallof press',
      equipment: ['cables'],
      perSide: true,
      setUp: 'Stand side-on to a chest-high pulley, holding the handle at your breastbone.',
      cues: ['Press straight out and hold for a second.', 'Do not let the cable turn you.'],
      swaps: ['band-pallof-press', 'plank-shoulder-tap'],
    },
    'band-pallof-press': {
      name: 'Band Pallof press',
      equipment: ['band'],
      perSide: true,
      setUp: 'Anchor the band at chest height and stand side-on, holding it at your breastbone.',
      cues: [
        'Press your hands straight ahead and pause.',
        'Keep your hips and shoulders facing forward.',
      ],
      swaps: ['pallof-press', 'bird-dog'],
    },
    'cable-woodchop': {
      name: 'Cable woodchop',
      equipment: ['cables'],
      perSide: true,
      setUp: 'Stand side-on to a high pulley with both hands on the handle.',
      cues: [
        'Pull down and across to your far hip with long arms.',
        'Let your back foot pivot as you turn.',
      ],
      swaps: ['pallof-press', 'band-pallof-press'],
    },
    'cable-crunch': {
      name: 'Cable crunch',
      equipment: ['cables'],
      setUp: 'Kneel facing a high pulley and hold the rope beside your head.',
      cues: ['Curl your ribs towards your pelvis.', 'Keep your hips still: this is not a bow.'],
      swaps: ['hanging-knee-raise', 'reverse-crunch'],
    },
    'hanging-knee-raise': {
      name: 'Hanging knee raise',
      equipment: ['pull_up_bar'],
      from: 'intermediate',
      setUp: 'Hang from a bar with your legs together.',
      cues: [
        'Lift your knees and curl your hips up at the top.',
        'Lower slowly enough not to swing.',
      ],
      swaps: ['reverse-crunch', 'cable-crunch'],
    },
  },
);
