import { type Session, setTally } from '@gym/domain/rules/session/model';
import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useSessionEnding } from '@/hooks/useSessionEnding';
import { useSession } from '@/stores/session';
import { toast, toastError } from '@/stores/toasts';
import { counted } from '@/utils/words';
import { resumeLink } from './ResumeBar';

/** Stands between the member and a new session while another is unfinished. */
export function UnfinishedSession({ session }: { session: Session }): ReactNode {
  const complete = useSession((state) => state.complete);
  const { discard } = useSessionEnding();
  const { dayTitle, programTitle } = session.day;
  const { logged } = setTally(session);
  const save = (): Promise<void> =>
    complete().then(() => toast({ kind: 'success', message: `${dayTitle} saved` }), toastError);
  return (
    <Screen
      header={<PageHeader title="Session" />}
      footer={
        <>
          <Button kind="danger" label="Discard it and start this one" onPress={discard} />
          {logged > 0 && (
            <Button kind="secondary" label="Save it and start this one" onPress={save} />
          )}
          <Button
            label={`Resume ${dayTitle}`}
            onPress={() => router.replace(resumeLink(session))}
          />
        </>
      }
    >
      <EmptyCard
        icon={Hourglass}
        accent="warning"
        title="You have an unfinished session"
        message={`${dayTitle}, from ${programTitle}, has ${counted(logged, 'set')} logged.`}
      />
    </Screen>
  );
}
