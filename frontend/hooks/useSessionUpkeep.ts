import { currentExercise, type Session, type Timer } from '@gym/domain/rules/session/model';
import { endTimer } from '@gym/domain/rules/session/timer';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { haptics } from '@/services/haptics';
import { type Notice, notifications } from '@/services/notifications';
import { watchOtherTabs } from '@/services/otherTabs';
import { sessionKey } from '@/services/savedSession';
import { useUser } from '@/stores/account';
import { useSession, useSessionStore } from '@/stores/session';
import { toastError } from '@/stores/toasts';

const CHECK_EVERY_MS = 250;
/** A timer that ran out earlier than this did so while the app slept, and has been announced. */
const JUST_NOW_MS = 2_000;

function noticeFor(timer: Timer, session: Session): Notice {
  const { name } = currentExercise(session).plan.prescribed;
  const words =
    timer.setKey === undefined
      ? { title: 'Rest is over', body: `Next: ${name}` }
      : { title: 'Time is up', body: `${name} is done` };
  return { id: `timer-${timer.endsAt}`, onlyInBackground: true, ...words };
}

/** Schedules the notice and returns its cancellation. A browser is never asked for permission mid-set. */
function announce(notice: Notice, at: number): () => void {
  const permission =
    Platform.OS === 'web' ? notifications.allowed() : notifications.askPermission();
  const scheduled = permission
    .then(async (granted) => {
      if (granted && at > Date.now()) await notifications.schedule(notice, at);
    })
    .catch(toastError);
  return () => void scheduled.then(() => notifications.cancel(notice.id)).catch(toastError);
}

/** Restores the session in progress and ends its timers, whichever screen is open. */
export function useSessionUpkeep(): void {
  const { id: userId } = useUser();
  const store = useSessionStore();
  const endsAt = useSession(({ session }) => session?.timer?.endsAt);

  useEffect(() => {
    const sync = (): void => void store.getState().sync();
    const foreground = AppState.addEventListener('change', sync);
    const unwatch = watchOtherTabs(sessionKey(userId), sync);
    sync();
    return () => {
      foreground.remove();
      unwatch();
    };
  }, [store, userId]);

  useEffect(() => {
    const { session, edit } = store.getState();
    if (!session?.timer || !endsAt) return;
    const cancelNotice = announce(noticeFor(session.timer, session), endsAt);
    const check = setInterval(() => {
      const now = Date.now();
      // Ending it in the background would withdraw the notice before it is seen.
      if (now < endsAt || AppState.currentState === 'background') return;
      if (now - endsAt < JUST_NOW_MS) haptics.success();
      edit((latest) => (latest.timer?.endsAt === endsAt ? endTimer(latest, now) : latest));
    }, CHECK_EVERY_MS);
    return () => {
      clearInterval(check);
      cancelNotice();
    };
  }, [store, endsAt]);
}
