import { variations } from './definition';

export const overheadPresses = variations(
  { pattern: 'vertical_push', muscles: ['shoulders'], secondaryMuscles: ['triceps'] },
  {
    'band-overhead-press': {
      name: 'Band overhead press',
      equipment: ['band'],
      setUp: 'Stand on the band and hold its ends at shoulder height.',
      cues: [
        'Press until your arms are beside your ears.',
        'Keep your ribs down and your glutes tight.',
      ],
      swaps: ['dumbbell-shoulder-press', 'machine-shoulder-press', 'pike-push-up'],
    },
    'pike-push-up': {
      name: 'Pike push-up',
      from: 'intermediate',
      setUp: 'From a high plank, walk your feet in until your hips are high above you.',
      cues: [
        'Lower the top of your head to a spot ahead of your hands.',
        'Press up and back, hips staying high.',
      ],
      swaps: ['dumbbell-shoulder-press', 'band-overhead-press', 'decline-push-up'],
    },
    'wall-handstand-push-up': {
      name: 'Wall handstand push-up',
      from: 'advanced',
      setUp:
        "Kick up to a wall with your hands a palm's length from it and a cushion under your head.",
      cues: [
        'Lower under control until your head just touches.',
        'Stack more cushions to shorten the range.',
      ],
      swaps: ['pike-push-up', 'overhead-press', 'dumbbell-shoulder-press'],
    },
    'dumbbell-shoulder-press': {
      name: 'Dumbbell shoulder press',
      equipment: ['dumbbells'],
      setUp: 'Stand with a dumbbell at each shoulder, elbows a little in front of you.',
      cues: ['Press straight up without leaning back.', 'Lower to chin height or below.'],
      swaps: ['seated-dumbbell-press', 'machine-shoulder-press', 'band-overhead-press'],
    },
    'seated-dumbbell-press': {
      name: 'Seated dumbbell press',
      equipment: ['dumbbells', 'bench'],
      setUp: 'Sit against an almost upright bench with a dumbbell at each shoulder.',
      cues: [
        'Keep your forearms upright throughout.',
        'Finish with the weights over your shoulders, not in front.',
      ],
      swaps: ['dumbbell-shoulder-press', 'machine-shoulder-press', 'band-overhead-press'],
    },
    'kettlebell-press': {
      name: 'Kettlebell press',
      equipment: ['kettlebell'],
      perSide: true,
      setUp: 'Rack the kettlebell on one forearm, fist under your chin.',
      cues: [
        'Press up, turning your palm forward as you go.',
        'Stay square: do not lean away from the weight.',
      ],
      swaps: ['dumbbell-shoulder-press', 'band-overhead-press'],
    },
    'overhead-press': {
      name: 'Overhead press',
      equipment: ['barbell'],
      setUp: 'Take the bar from a rack onto the front of your shoulders, hands just outside them.',
      cues: [
        'Squeeze your glutes and move your chin out of the way.',
        'Finish with the bar over the back of your head.',
      ],
      swaps: ['seated-dumbbell-press', 'machine-shoulder-press', 'dumbbell-shoulder-press'],
    },
    'machine-shoulder-press': {
      name: 'Shoulder press machine',
      equipment: ['machines'],
      setUp: 'Set the seat so that the handles start level with your shoulders.',
      cues: [
        'Press with your back against the pad.',
        'Lower slowly until your hands are by your ears.',
      ],
      swaps: ['seated-dumbbell-press', 'dumbbell-shoulder-press', 'band-overhead-press'],
    },
  },
);
