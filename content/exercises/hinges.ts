import { variations } from './definition';

export const hinges = variations(
  { pattern: 'hinge', muscles: ['hamstrings', 'glutes'] },
  {
    'hip-hinge': {
      name: 'Standing hip hinge',
      setUp: 'Stand with feet hip-width apart, knees soft and arms crossed on your chest.',
      cues: [
        'Push your hips back until you feel the backs of your thighs stretch.',
        'Keep your back long and squeeze your glutes to stand.',
      ],
      swaps: ['glute-bridge', 'band-good-morning', 'dumbbell-romanian-deadlift'],
    },
    'single-leg-deadlift': {
      name: 'Single-leg deadlift',
      perSide: true,
      setUp: 'Stand on one slightly bent leg within reach of a wall.',
      cues: [
        'Tip forward as the free leg reaches back, head to heel in one line.',
        'Keep both hip bones facing the floor.',
      ],
      swaps: ['hip-hinge', 'dumbbell-single-leg-deadlift', 'single-leg-glute-bridge'],
    },
    'band-good-morning': {
      name: 'Band good morning',
      equipment: ['band'],
      setUp: 'Stand on a loop band and pass its other end over your head onto your upper back.',
      cues: [
        'Send your hips back with a flat back.',
        'Stand by driving your hips forward, without leaning back.',
      ],
      swaps: ['band-deadlift', 'hip-hinge', 'dumbbell-romanian-deadlift'],
    },
    'band-deadlift': {
      name: 'Band deadlift',
      equipment: ['band'],
      setUp: 'Stand on the middle of the band and grip it low enough that it is already taut.',
      cues: [
        'Start with hips back and shoulders over your toes.',
        'Stand tall with straight arms, then resist the way down.',
      ],
      swaps: ['band-good-morning', 'kettlebell-deadlift', 'hip-hinge'],
    },
    'backpack-romanian-deadlift': {
      name: 'Backpack Romanian deadlift',
      equipment: ['backpack'],
      setUp: 'Hold a packed backpack by its straps in front of your thighs.',
      cues: [
        'Slide it down your legs by pushing your hips back.',
        'Turn round when your back would start to bend.',
      ],
      swaps: ['dumbbell-romanian-deadlift', 'band-deadlift', 'single-leg-deadlift'],
    },
    'dumbbell-romanian-deadlift': {
      name: 'Dumbbell Romanian deadlift',
      equipment: ['dumbbells'],
      setUp: 'Stand with a dumbbell in front of each thigh and your knees unlocked.',
      cues: [
        'Push your hips back and let the weights brush your legs.',
        'Stop just below the knee, or where the stretch ends.',
        'Drive your hips forward to stand.',
      ],
      swaps: ['romanian-deadlift', 'kettlebell-deadlift', 'band-deadlift', 'hip-hinge'],
    },
    'dumbbell-single-leg-deadlift': {
      name: 'Dumbbell single-leg deadlift',
      equipment: ['dumbbells'],
      perSide: true,
      from: 'intermediate',
      setUp: 'Stand on one leg with a dumbbell in the opposite hand.',
      cues: [
        'Reach the free heel back as the weight sinks to mid-shin.',
        'Keep your hips level, holding a support if balance limits you.',
      ],
      swaps: ['single-leg-deadlift', 'dumbbell-romanian-deadlift'],
    },
    'kettlebell-deadlift': {
      name: 'Kettlebell deadlift',
      equipment: ['kettlebell'],
      setUp: 'Stand over the kettlebell with its handle between your ankles.',
      cues: [
        'Reach it by pushing your hips back, not by rounding.',
        'Squeeze your armpits shut and stand up tall.',
      ],
      swaps: ['dumbbell-romanian-deadlift', 'trap-bar-deadlift', 'band-deadlift', 'hip-hinge'],
    },
    'kettlebell-swing': {
      name: 'Kettlebell swing',
      equipment: ['kettlebell'],
      from: 'intermediate',
      secondaryMuscles: ['core'],
      setUp: 'Set the kettlebell a foot in front of you, hinge and take it with both hands.',
      cues: [
        'Hike it high between your thighs, then snap your hips forward.',
        'Let it float to chest height on loose arms.',
        'Wait for it to fall before you hinge again.',
      ],
      swaps: ['kettlebell-deadlift', 'dumbbell-romanian-deadlift'],
    },
    deadlift: {
      name: 'Deadlift',
      equipment: ['barbell'],
      secondaryMuscles: ['back', 'forearms'],
      setUp: 'Stand with the bar over the middle of your feet and grip it just outside your shins.',
      cues: [
        'Flatten your back and pull the slack out of the bar.',
        'Push the floor away, keeping the bar against your legs.',
        'Reset on the floor for every rep.',
      ],
      swaps: [
        'trap-bar-deadlift',
        'romanian-deadlift',
        'kettlebell-deadlift',
        'dumbbell-romanian-deadlift',
      ],
    },
    'trap-bar-deadlift': {
      name: 'Trap bar deadlift',
      equipment: ['trap_bar'],
      secondaryMuscles: ['quadriceps', 'forearms'],
      setUp: 'Stand in the centre of the bar and take the middle of each handle.',
      cues: [
        'Set your hips between a squat and a hinge, chest up.',
        'Raise hips and shoulders together.',
      ],
      swaps: ['deadlift', 'kettlebell-deadlift', 'dumbbell-romanian-deadlift'],
    },
    'romanian-deadlift': {
      name: 'Romanian deadlift',
      equipment: ['barbell'],
      setUp: 'Take the bar from a rack at hip height, hands shoulder-width apart.',
      cues: [
        'Keep your shins upright and push your hips back.',
        'Lower the bar along your legs until your hamstrings stop you.',
      ],
      swaps: ['dumbbell-romanian-deadlift', 'back-extension', 'band-deadlift'],
    },
    'back-extension': {
      name: 'Back extension',
      equipment: ['machines'],
      load: 'none',
      setUp: 'Set the pad of the 45-degree bench just below your hip bones and hook your heels.',
      cues: [
        'Fold at the hips with your arms crossed.',
        'Rise until your body is straight, and no further.',
      ],
      swaps: ['dumbbell-romanian-deadlift', 'hip-hinge'],
    },
  },
);
