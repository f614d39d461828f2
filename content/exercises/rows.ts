import { variations } from './definition';

export const rows = variations(
  { pattern: 'horizontal_pull', muscles: ['back'], secondaryMuscles: ['shoulders', 'biceps'] },
  {
    'doorway-row': {
      name: 'Doorway row',
      setUp:
        'Grip both sides of a solid door frame, toes close to it, and lean back on straight arms.',
      cues: [
        'Pull your chest to the frame by squeezing your shoulder blades.',
        'Walk your feet further through to make it harder.',
      ],
      swaps: ['band-row', 'dumbbell-bent-over-row', 'machine-row'],
    },
    'one-arm-doorway-row': {
      name: 'One-arm doorway row',
      perSide: true,
      setUp:
        'Hold one side of a solid door frame at rib height, feet beside it, and sit back on a straight arm.',
      cues: [
        'Pull until your ribs reach your hand, without twisting.',
        'Take three seconds to lean back.',
      ],
      swaps: ['doorway-row', 'one-arm-dumbbell-row', 'band-row'],
    },
    'table-row': {
      name: 'Table row',
      from: 'intermediate',
      setUp: 'Lie under a heavy table that you have checked cannot tip, and grip its edge.',
      cues: [
        'Lift your hips and pull your chest to the edge.',
        'Bend your knees to make it easier.',
      ],
      swaps: ['one-arm-doorway-row', 'inverted-row', 'ring-row'],
    },
    'band-row': {
      name: 'Band row',
      equipment: ['band'],
      setUp: 'Anchor the band in a shut door at rib height and step back until it is taut.',
      cues: [
        'Draw your elbows past your ribs and pause.',
        'Keep your shoulders low as your arms straighten.',
      ],
      swaps: ['seated-cable-row', 'dumbbell-bent-over-row', 'doorway-row'],
    },
    'backpack-row': {
      name: 'Backpack row',
      equipment: ['backpack'],
      setUp: 'Hinge forward with a flat back, holding a packed backpack by its sides.',
      cues: [
        'Pull it to your stomach, elbows close.',
        'Keep your trunk at the same angle throughout.',
      ],
      swaps: ['dumbbell-bent-over-row', 'band-row', 'doorway-row'],
    },
    'dumbbell-bent-over-row': {
      name: 'Dumbbell bent-over row',
      equipment: ['dumbbells'],
      setUp: 'Hinge until your chest faces the floor, a dumbbell hanging from each hand.',
      cues: ['Pull your elbows towards your hips.', 'Hold your back flat and still.'],
      swaps: ['one-arm-dumbbell-row', 'chest-supported-row', 'seated-cable-row', 'band-row'],
    },
    'one-arm-dumbbell-row': {
      name: 'One-arm dumbbell row',
      equipment: ['dumbbells'],
      perSide: true,
      setUp: 'Brace one hand on a bench or chair, back level, with the dumbbell in the other.',
      cues: [
        'Pull towards your back pocket.',
        'Let the shoulder reach down at the bottom, without twisting.',
      ],
      swaps: ['dumbbell-bent-over-row', 'kettlebell-row', 'seated-cable-row', 'band-row'],
    },
    'chest-supported-row': {
      name: 'Chest-supported dumbbell row',
      equipment: ['dumbbells', 'bench'],
      setUp: 'Lie face down on a bench set to about 30 degrees, dumbbells hanging below you.',
      cues: [
        'Row without lifting your chest off the pad.',
        'Hold your shoulder blades together for a second.',
      ],
      swaps: ['machine-row', 'dumbbell-bent-over-row', 'band-row'],
    },
    'kettlebell-row': {
      name: 'Kettlebell row',
      equipment: ['kettlebell'],
      perSide: true,
      setUp:
        'Take a split stance, rest one forearm on your front thigh and let the kettlebell hang.',
      cues: ['Pull the handle to your hip.', 'Keep both shoulders level.'],
      swaps: ['one-arm-dumbbell-row', 'band-row', 'one-arm-doorway-row'],
    },
    'barbell-row': {
      name: 'Barbell row',
      equipment: ['barbell'],
      setUp: 'Hold the bar shoulder-width and hinge until it hangs just below your knees.',
      cues: [
        'Pull it to your lower ribs.',
        'If your trunk has to rise to finish a rep, take weight off.',
      ],
      swaps: ['chest-supported-row', 'seated-cable-row', 'dumbbell-bent-over-row'],
    },
    'seated-cable-row': {
      name: 'Seated cable row',
      equipment: ['cables'],
      setUp: 'Sit tall with your feet on the plates and your knees slightly bent.',
      cues: [
        'Pull the handle to your stomach, chest up.',
        'Let your shoulders reach forward without rocking.',
      ],
      swaps: ['machine-row', 'chest-supported-row', 'band-row'],
    },
    'machine-row': {
      name: 'Seated row machine',
      equipment: ['machines'],
      setUp: 'Set the chest pad so that you can only just reach the handles.',
      cues: ['Drive your elbows back with your chest on the pad.', 'Return to a full stretch.'],
      swaps: ['seated-cable-row', 'chest-supported-row', 'band-row'],
    },
    'inverted-row': {
      name: 'Inverted row',
      equipment: ['barbell'],
      load: 'none',
      setUp: 'Set a bar at hip height in a rack and hang under it with your heels on the floor.',
      cues: [
        'Pull your chest to the bar with your body straight.',
        'Raise the bar to make it easier.',
      ],
      swaps: ['ring-row', 'seated-cable-row', 'table-row'],
    },
    'ring-row': {
      name: 'Ring row',
      equipment: ['rings'],
      setUp: 'Hang from waist-high rings with your heels on the floor and your body straight.',
      cues: [
        'Pull the rings to the sides of your chest.',
        'Walk your feet forward, or raise them, to make it harder.',
      ],
      swaps: ['inverted-row', 'table-row', 'dumbbell-bent-over-row'],
    },
  },
);
