import type { ProgramDay } from '@gym/domain/contracts/programs';

export function walkingNote(minutes: number): string {
  return `This week’s walking target: ${minutes} brisk minutes outside your sessions.`;
}

/** The target as the member reads it, from a week's notes. */
export function statedWalkingMinutes(days: readonly ProgramDay[]): number {
  const notes = days.flatMap((day) => day.exercises.map((exercise) => exercise.note));
  return Number(/walking target: (\d+)/.exec(notes.join(' '))?.[1] ?? 0);
}
