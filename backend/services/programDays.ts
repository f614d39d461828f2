import type { Program, ProgramDay } from '@gym/domain/contracts/programs';
import { found } from '../utils/apiError';
import { findDay, findProgram } from './catalogue';

export async function dayWithProgram(id: string): Promise<{ day: ProgramDay; program: Program }> {
  const day = found(await findDay(id), 'Program day');
  return { day, program: found(await findProgram(day.programId), 'Program') };
}
