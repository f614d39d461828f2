import { variations } from './definition';

export const squats = variations(
  { pattern: 'squat', muscles: ['quadriceps'], secondaryMuscles: ['glutes'] },
  {
    'sit-to-stand': {
      name: 'Sit-to-stand',
      setUp: 'Sit on the front half of a sturdy chair, feet flat and hip-width apart.',
      cues: [
        'Lean forward until your nose is over your toes, then stand tall.',
        'Take three seconds to sit back down.',
        'Use your hands only as much as you need.',
      ],
      swaps: ['bodyweight-squat', 'leg-press'],
    },
    'bodyweight-squat': {
      name: 'Bodyweight squat',
      setUp: 'Stand with feet shoulder-width apart, toes turned out a little.',
      cues: [
        'Reach your arms forward and sit down between your heels.',
        'Keep each knee pointing the way its toes do.',
        'Push the floor away with the whole foot.',
      ],
      swaps: ['sit-to-stand', 'goblet-squat', 'band-squat'],
    },
    'wall-sit': {
      name: 'Wall sit',
      timed: true,
      setUp: 'Lean on a wall and slide down until your thighs are close to level.',
      cues: [
        'Keep your shins upright and your back on the wall.',
        'Leave your hands off your thighs and keep breathing.',
      ],
      swaps: ['bodyweight-squat', 'split-squat'],
    },
    'band-squat': {
      name: 'Band squat',
      equipment: ['band'],
      setUp: 'Stand on the band, feet shoulder-width apart, and hold its ends at your shoulders.',
      cues: [
        'Keep your elbows up so the band does not fold you forward.',
        'Stand up briskly as the band tightens.',
      ],
      swaps: ['goblet-squat', 'bodyweight-squat', 'backpack-squat'],
    },
    'backpack-squat': {
      name: 'Backpack squat',
      equipment: ['backpack'],
      setUp: 'Wear a packed backpack high and tight, feet shoulder-width apart.',
      cues: [
        'Brace your stomach before you go down.',
        'Sit as low as you can with your heels on the floor.',
      ],
      swaps: ['goblet-squat', 'band-squat', 'bodyweight-squat'],
    },
    'goblet-squat': {
      name: 'Goblet squat',
      equipment: ['dumbbells'],
      setUp: 'Hold one dumbbell upright against your chest, cupping its top end.',
      cues: [
        'Sit straight down until your elbows pass inside your knees.',
        'Keep the weight touching your chest.',
        'Drive up through the middle of your feet.',
      ],
      swaps: ['kettlebell-goblet-squat', 'leg-press', 'band-squat', 'bodyweight-squat'],
    },
    'kettlebell-goblet-squat': {
      name: 'Kettlebell goblet squat',
      equipment: ['kettlebell'],
      setUp: 'Hold the kettlebell by the sides of its handle, close under your chin.',
      cues: [
        'Spread your knees as you sink between them.',
        'Stay tall at the bottom for a beat before you stand.',
      ],
      swaps: ['goblet-squat', 'leg-press', 'bodyweight-squat'],
    },
    'dumbbell-front-squat': {
      name: 'Dumbbell front squat',
      equipment: ['dumbbells'],
      setUp: 'Rest one end of a dumbbell on each shoulder, elbows pointing forward.',
      cues: ['Keep your elbows high all the way down.', 'Lead with your chest as you stand.'],
      swaps: ['goblet-squat', 'front-squat', 'kettlebell-front-squat', 'bodyweight-squat'],
    },
    'kettlebell-front-squat': {
      name: 'Double kettlebell front squat',
      equipment: ['kettlebell'],
      from: 'intermediate',
      setUp: 'Rack a kettlebell on each forearm, fists together under your chin.',
      cues: [
        'Pin your upper arms to your ribs.',
        'Breathe in at the top and hold the brace until you are up.',
      ],
      swaps: ['kettlebell-goblet-squat', 'dumbbell-front-squat', 'front-squat'],
    },
    'dumbbell-thruster': {
      name: 'Dumbbell thruster',
      equipment: ['dumbbells'],
      from: 'intermediate',
      secondaryMuscles: ['glutes', 'shoulders', 'triceps'],
      setUp: 'Stand with a light dumbbell at each shoulder, palms facing in.',
      cues: [
        'Squat fully, then let your legs launch the weights overhead.',
        'Bring them back to your shoulders before the next squat.',
      ],
      swaps: ['dumbbell-front-squat', 'goblet-squat', 'band-squat'],
    },
    'back-squat': {
      name: 'Back squat',
      equipment: ['barbell'],
      setUp:
        'Set the safety bars just below your lowest position and take the bar across your upper back.',
      cues: [
        'Take a breath and brace before each rep.',
        'Bend hips and knees together until your thighs are at least level.',
        'Keep the bar over the middle of your feet.',
      ],
      swaps: ['leg-press', 'hack-squat', 'goblet-squat', 'bodyweight-squat'],
    },
    'front-squat': {
      name: 'Front squat',
      equipment: ['barbell'],
      from: 'intermediate',
      setUp: 'Rest the bar on the front of your shoulders, fingertips under it and elbows high.',
      cues: [
        'Let your knees travel forward and stay upright.',
        'Push your elbows up as you leave the bottom.',
      ],
      swaps: ['back-squat', 'hack-squat', 'dumbbell-front-squat', 'goblet-squat'],
    },
    'leg-press': {
      name: 'Leg press',
      equipment: ['machines'],
      setUp:
        'Sit with your back on the pad and your feet shoulder-width apart in the middle of the plate.',
      cues: [
        'Lower as far as you can without your hips curling off the seat.',
        'Press through your whole foot and stop just short of locking your knees.',
      ],
      swaps: ['hack-squat', 'goblet-squat', 'bodyweight-squat'],
    },
    'hack-squat': {
      name: 'Hack squat',
      equipment: ['machines'],
      setUp:
        'Stand in the machine with the pads on your shoulders and your feet a little ahead of your hips.',
      cues: [
        'Take two seconds to sink as deep as your heels allow.',
        'Keep your back on the pad as you drive up.',
      ],
      swaps: ['leg-press', 'front-squat', 'goblet-squat'],
    },
    'single-leg-chair-squat': {
      name: 'Single-leg chair squat',
      from: 'intermediate',
      perSide: true,
      setUp: 'Stand on one leg with your back to a sturdy chair and the other leg out in front.',
      cues: [
        'Reach forward and lower until you just touch the seat.',
        'Stand without rocking, knee in line with your toes.',
      ],
      swaps: ['bulgarian-split-squat', 'split-squat', 'leg-press'],
    },
    'pistol-squat': {
      name: 'Pistol squat',
      from: 'advanced',
      perSide: true,
      setUp: 'Stand on one leg near something to hold, arms and free leg stretched forward.',
      cues: [
        'Sink slowly with your heel down and your free foot off the floor.',
        'Borrow a fingertip of help rather than bounce out of the bottom.',
      ],
      swaps: ['single-leg-chair-squat', 'bulgarian-split-squat', 'hack-squat'],
    },
  },
);
