import { dateIn } from '@gym/domain/rules/calendar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { phoneZone } from '@/utils/dates';

/** The wall clock, read again every `everyMs` and on coming back to the app. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const read = (): void => setNow(Date.now());
    const timer = setInterval(read, everyMs);
    const listener = AppState.addEventListener('change', read);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [everyMs]);
  return now;
}

/** The phone's date, which moves on at midnight while a screen stays open. */
export function useToday(): string {
  return dateIn(phoneZone(), useNow(60_000));
}
