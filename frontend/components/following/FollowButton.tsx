import type { Enrolment } from '@gym/domain/contracts/enrolments';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useFollowProgram } from '@/queries/enrolments';
import { haptics } from '@/services/haptics';
import { confirm } from '@/stores/confirmations';

const HEALTH_NOTICE = {
  title: 'Before you start',
  message:
    'Programs are general guidance, not medical advice. Ask a doctor first if you are pregnant, ' +
    'injured or have a health condition. Stop if you feel pain, dizziness or tightness in your chest.',
  confirmLabel: 'Accept and follow',
  cancelLabel: 'Not now',
};

interface Props {
  programId: string;
  /** All of the member's, newest first. */
  enrolments: readonly Enrolment[];
  onFollowed?: (enrolment: Enrolment) => void;
}

/** Follow, or for a program followed before, Resume or Start again. */
export function FollowButton({ programId, enrolments, onFollowed }: Props): ReactNode {
  const follow = useFollowProgram(programId);
  const earlier = enrolments.find((enrolment) => enrolment.programId === programId);
  const again = earlier?.progress === 100 ? 'Start again' : 'Resume';

  async function press(): Promise<void> {
    if (enrolments.length === 0 && !(await confirm(HEALTH_NOTICE))) return;
    follow.mutate(undefined, {
      onSuccess(enrolment) {
        haptics.success();
        onFollowed?.(enrolment);
      },
    });
  }

  return (
    <Button
      label={earlier ? again : 'Follow'}
      icon={earlier ? RotateCcw : Plus}
      busy={follow.isPending}
      onPress={() => void press()}
    />
  );
}
