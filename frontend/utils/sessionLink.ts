import type { Href } from 'expo-router';

export interface SessionAddress {
  programId: string;
  dayId: string;
  enrolmentId?: string;
  slotId?: string;
}

/** Starts that day's session, or resumes it if it is the one in progress. */
export function sessionLink({ programId, dayId, enrolmentId, slotId }: SessionAddress): Href {
  return {
    pathname: '/session/[dayId]',
    params: { dayId, programId, ...(enrolmentId && { enrolmentId }), ...(slotId && { slotId }) },
  };
}
