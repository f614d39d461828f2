import type { Enrolment, EnrolmentStatus } from '@gym/domain/contracts/enrolments';
import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Accent } from '@/constants/theme';
import { daysDone } from '@/utils/planWords';

export const STATUS_LOOKS: Record<EnrolmentStatus, { label: string; accent: Accent }> = {
  active: { label: 'Active', accent: 'primary' },
  completed: { label: 'Completed', accent: 'success' },
  left: { label: 'Left', accent: 'secondary' },
};

export function EnrolmentProgress({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const { progress, program, status } = enrolment;
  const { accent } = STATUS_LOOKS[status];
  return (
    <Stack gap="sm">
      <Stack row justify="space-between">
        <Text variant="caption" tone="soft">
          {daysDone(enrolment)}
        </Text>
        <Text variant="label" tone={accent}>{`${progress}%`}</Text>
      </Stack>
      <ProgressBar label={`Progress in ${program.title}`} percent={progress} accent={accent} />
    </Stack>
  );
}
