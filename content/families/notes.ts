/** What an edition may say beside an exercise. */
export const NOTES = {
  lowerSlowly: 'Take three seconds to lower.',
  pause: 'Pause for two seconds at the hardest point.',
  lightDay: 'Light day: use about 80 % of your usual weight.',
  flatBelt: 'Keep the belt flat and get your breath back.',
  easyPace: 'Easy pace: you should be able to chat.',
  coolDown: 'Ease off and let your breathing settle.',
  holdOn: 'Keep a hand on something steady if you need to.',
  fastReps: 'Make every rep fast, and stop if you slow down.',
  hardEffort: 'About 8 out of 10 for effort.',
  firmEffort: 'Firm but controlled: about 7 out of 10.',
  straightPunches: 'Jab and cross only, moving your feet between them.',
  hooks: 'Add hooks and uppercuts, in threes and fours.',
  slips: 'Slip or duck after every combination.',
  packWeight:
    'Carry about a tenth of your body weight at first, and add a kilo when a walk feels easy.',
  fullRange: 'Use the longest range you can control, and pause in the stretch.',
  briskPace: 'Push the pace until talking is an effort.',
  stayFresh: 'Practise fresh, and come down before you shake.',
  seated: 'Sit on the chair for this if you prefer.',
};
