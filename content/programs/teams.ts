export const TEAM_NAMES = {
  'team-first-steps': 'First Steps Team',
  'team-strength': 'Strength Team',
  'team-physique': 'Physique Team',
  'team-conditioning': 'Conditioning Team',
  'team-endurance': 'Endurance Team',
  'team-home': 'Home Training Team',
  'team-movement': 'Movement Team',
} as const;

export type TeamId = keyof typeof TEAM_NAMES;
