import type { ProgramSummary } from '@gym/domain/contracts/programs';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { FollowAction } from '@/components/following/FollowAction';
import { IconButton } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useExerciseLibrary } from '@/queries/exercises';
import { useCatalogue, useProgram, useProgramDays } from '@/queries/programs';
import { shareText } from '@/services/share';
import { toast, toastError } from '@/stores/toasts';
import { Refusal } from '@/utils/errors';
import { allOf } from '@/utils/loadable';
import { onServer } from '@/utils/serverAddress';
import { CoverPage } from './CoverPage';
import { Description } from './Description';
import { ProgramHeading } from './ProgramHeading';
import { ProgramPlan } from './ProgramPlan';
import { RelatedPrograms } from './RelatedPrograms';

async function share({ id, title }: ProgramSummary): Promise<void> {
  const outcome = await shareText(`${title}: ${onServer(`/programs/${id}`)}`);
  if (outcome === 'copied') toast({ kind: 'success', message: 'Link copied' });
}

export function ProgramScreen({ id }: { id: string }): ReactNode {
  const program = useProgram(id);
  const whole = allOf({ program, days: useProgramDays(id), library: useExerciseLibrary() });
  const { data: catalogue = [] } = useCatalogue();
  const withdrawn = program.error instanceof Refusal && program.error.status === 404;
  // The card's facts are on the phone already, so the page opens at once and offline.
  const summary = program.data ?? catalogue.find((listed) => listed.id === id);

  if (!summary || withdrawn) {
    const { error, fetchStatus, refetch } = program;
    return (
      <Screen header={<PageHeader title="Program" fallback="/programs" />}>
        <Loaded query={{ data: undefined, error, fetchStatus, refetch }} skeleton={{ height: 180 }}>
          {() => null}
        </Loaded>
      </Screen>
    );
  }
  return (
    <CoverPage
      coverUrl={summary.coverUrl}
      title={summary.title}
      action={
        <IconButton
          icon={Share2}
          label="Share"
          ground="veil"
          onPress={() => void share(summary).catch(toastError)}
        />
      }
      footer={<FollowAction program={summary} />}
    >
      <ProgramHeading program={summary} unpublished={program.data?.published === false} />
      {program.data && <Description text={program.data.description} />}
      <Loaded query={whole} skeleton={{ rows: 3, height: 96 }}>
        {(loaded) => <ProgramPlan {...loaded} />}
      </Loaded>
      <RelatedPrograms program={summary} catalogue={catalogue} />
    </CoverPage>
  );
}
