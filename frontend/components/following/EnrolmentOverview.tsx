import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { nextDayId } from '@gym/domain/rules/progress';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MissedNotice } from '@/components/planning/MissedNotice';
import { CoverCard } from '@/components/programs/CoverCard';
import { Badge } from '@/components/ui/Badge';
import { surfaces } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDayFacts } from '@/hooks/useDayFacts';
import { formatDate } from '@/utils/dates';
import { openDay } from '@/utils/planNavigation';
import { EnrolmentProgress, STATUS_LOOKS } from './EnrolmentProgress';

function NextDay({ enrolment, dayId }: { enrolment: Enrolment; dayId: string }): ReactNode {
  const { title, facts } = useDayFacts({ enrolment, dayId });
  return (
    <Row
      icon={Play}
      title={`Next: ${title}`}
      detail={facts}
      onPress={() => openDay(enrolment, dayId)}
    />
  );
}

/** How far an unfinished program has come, and what comes next in it. */
export function EnrolmentOverview({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const { program, status, startedAt } = enrolment;
  const next = status === 'active' && nextDayId(enrolment);
  return (
    <Stack>
      <CoverCard coverUrl={program.coverUrl}>
        <Badge {...STATUS_LOOKS[status]} />
        <Stack gap={0} style={styles.clearOfFigure}>
          <Text variant="headline" maxFontSizeMultiplier={1.3} role="heading" aria-level={2}>
            {program.title}
          </Text>
          <Text variant="caption" tone="soft">{`Started ${formatDate(startedAt, 'date')}`}</Text>
        </Stack>
      </CoverCard>
      <Stack style={surfaces.row}>
        <EnrolmentProgress enrolment={enrolment} />
      </Stack>
      <MissedNotice enrolment={enrolment} />
      {!!next && <NextDay enrolment={enrolment} dayId={next} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ clearOfFigure: { maxWidth: '66%' } });
