import { variations } from './definition';

export const steadyCardio = variations(
  { pattern: 'cardio', muscles: ['quadriceps', 'calves'], timed: true },
  {
    'brisk-walk': {
      name: 'Brisk walk',
      setUp: 'Choose a route with few stops and wear comfortable shoes.',
      cues: [
        'Walk fast enough that you could talk but not sing.',
        'Stand tall and let your arms swing.',
      ],
      swaps: ['treadmill-walk', 'march', 'bike'],
    },
    'pack-walk': {
      name: 'Pack walk',
      equipment: ['backpack'],
      setUp: 'Pack the weight high and close to your back, and tighten the straps.',
      cues: ['Shorten your stride on slopes, up and down.', 'Keep a pace at which you can talk.'],
      swaps: ['brisk-walk', 'treadmill-walk', 'stair-climber'],
    },
    'easy-run': {
      name: 'Easy run',
      from: 'intermediate',
      setUp: 'Choose a mostly flat route and start slower than feels necessary.',
      cues: [
        'Stay at a pace where you can speak in full sentences.',
        'Take light, quick steps, and walk if you need to.',
      ],
      swaps: ['treadmill-run', 'brisk-walk', 'bike'],
    },
    'treadmill-walk': {
      name: 'Incline treadmill walk',
      equipment: ['treadmill'],
      setUp: 'Clip on the safety key, start at a stroll and raise the slope to between 3 and 8 %.',
      cues: [
        'Let go of the rails, lowering the slope if you have to.',
        'Aim for breathing that is deep but lets you talk.',
      ],
      swaps: ['elliptical', 'brisk-walk', 'bike'],
    },
    'treadmill-run': {
      name: 'Treadmill jog',
      equipment: ['treadmill'],
      setUp: 'Clip on the safety key, set the slope to 1 % and build up from a walk.',
      cues: ['Jog slowly enough to talk.', 'Stay in the middle of the belt and look ahead.'],
      swaps: ['elliptical', 'easy-run', 'brisk-walk'],
    },
    bike: {
      name: 'Exercise bike',
      equipment: ['bike'],
      muscles: ['quadriceps'],
      setUp: 'Set the saddle so that your knee is slightly bent at the bottom of the stroke.',
      cues: [
        'Pedal smoothly at 70 to 90 turns a minute.',
        'Add resistance until talking takes a little effort.',
      ],
      swaps: ['elliptical', 'rower', 'brisk-walk'],
    },
    rower: {
      name: 'Rowing machine',
      equipment: ['rower'],
      muscles: ['back', 'quadriceps'],
      setUp: 'Strap your feet in and set the damper between 3 and 5.',
      cues: [
        'Push with your legs, lean back, then pull to your ribs.',
        'Return in the opposite order, twice as slowly.',
      ],
      swaps: ['bike', 'elliptical', 'brisk-walk'],
    },
    elliptical: {
      name: 'Cross-trainer',
      equipment: ['elliptical'],
      muscles: ['quadriceps', 'glutes'],
      setUp: 'Hold the fixed handles to step on, then take the moving ones.',
      cues: [
        'Stand tall with your feet flat on the pedals.',
        'Push and pull with your arms as well.',
      ],
      swaps: ['bike', 'treadmill-walk', 'brisk-walk'],
    },
    'stair-climber': {
      name: 'Stair climber',
      equipment: ['stair_climber'],
      muscles: ['glutes', 'quadriceps'],
      setUp: 'Step on while the stairs are still, and start at the lowest speed.',
      cues: [
        'Put your whole foot on each step.',
        'Touch the rails for balance but do not lean on them.',
      ],
      swaps: ['treadmill-walk', 'quick-step-up', 'brisk-walk'],
    },
    march: {
      name: 'March on the spot',
      setUp: 'Stand tall with a little clear floor round you.',
      cues: [
        'Lift your knees towards hip height.',
        'Pump your arms and put your feet down softly.',
      ],
      swaps: ['step-jack', 'brisk-walk'],
    },
    'step-jack': {
      name: 'Step jack',
      setUp: 'Stand with your feet together and your arms at your sides.',
      cues: [
        'Step one foot out as both arms sweep overhead.',
        'Change sides in a quick, steady rhythm.',
      ],
      swaps: ['march', 'shadow-boxing'],
    },
    'quick-step-up': {
      name: 'Quick step-ups',
      equipment: ['step'],
      setUp: 'Face a low step or the bottom stair.',
      cues: [
        'Step up, up, down, down at a steady beat.',
        'Change your leading foot every half minute.',
      ],
      swaps: ['march', 'stair-climber', 'step-jack'],
    },
    'shadow-boxing': {
      name: 'Shadow boxing',
      muscles: ['shoulders', 'core'],
      setUp: 'Stand with one foot forward, knees soft and fists by your cheeks.',
      cues: [
        'Turn your hips into each punch and bring the hand straight back.',
        'Stop just short of locking your elbows.',
      ],
      swaps: ['step-jack', 'march'],
    },
  },
);
