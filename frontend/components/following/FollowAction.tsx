import type { ProgramSummary } from '@gym/domain/contracts/programs';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { useEnrolments } from '@/queries/enrolments';
import { OFFLINE_MESSAGE } from '@/utils/errors';
import { openEnrolment } from '@/utils/planNavigation';
import { EnrolmentProgress } from './EnrolmentProgress';
import { FollowButton } from './FollowButton';
import { NextDayButtons } from './NextDayButtons';

/** The footer of a program's page. */
export function FollowAction({ program }: { program: Pick<ProgramSummary, 'id'> }): ReactNode {
  const { data: enrolments, error, fetchStatus, refetch } = useEnrolments();
  const retry = { label: 'Try again', onPress: () => void refetch() };

  if (!enrolments) {
    if (fetchStatus === 'fetching')
      return <Button {...retry} label="Loading" kind="secondary" busy />;
    return (
      <Notice
        accent="warning"
        message={error ? `Could not load your programs. ${error.message}` : OFFLINE_MESSAGE}
        action={retry}
      />
    );
  }

  const enrolment = enrolments.find(({ programId }) => programId === program.id);
  return (
    <Stack gap="sm">
      {enrolment && (
        <Tappable
          aria-label={`My progress: ${enrolment.progress}%`}
          onPress={() => openEnrolment(enrolment.id)}
        >
          <EnrolmentProgress enrolment={enrolment} />
        </Tappable>
      )}
      {enrolment?.status === 'active' ? (
        <NextDayButtons enrolment={enrolment} />
      ) : (
        <FollowButton programId={program.id} enrolments={enrolments} />
      )}
    </Stack>
  );
}
