import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { placeOfDay } from '@gym/domain/rules/agenda';
import { nextDayId } from '@gym/domain/rules/progress';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { surfaces } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space } from '@/constants/theme';
import { formatDate } from '@/utils/dates';
import { openEnrolment } from '@/utils/planNavigation';
import { weekAndDay } from '@/utils/planWords';
import { EnrolmentProgress } from './EnrolmentProgress';

function standing(enrolment: Enrolment): string {
  const next = nextDayId(enrolment);
  return next && enrolment.status === 'active'
    ? `Next: ${weekAndDay(placeOfDay(enrolment, next))}`
    : `Started ${formatDate(enrolment.startedAt, 'date')}`;
}

/** A followed program with its progress. It opens the program's map. */
export function EnrolmentCard({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const { title, coverUrl } = enrolment.program;
  return (
    <Tappable
      aria-label={`${title}. ${enrolment.progress}% done. ${standing(enrolment)}`}
      onPress={() => openEnrolment(enrolment.id)}
      style={[surfaces.row, styles.card]}
    >
      <Stack row>
        {coverUrl ? (
          <Picture url={coverUrl} contentPosition={{ right: '10%' }} style={styles.cover} />
        ) : (
          <IconTile icon={Dumbbell} />
        )}
        <Stack grow gap={0}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" tone="secondary">
            {standing(enrolment)}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} tone="secondary" />
      </Stack>
      <EnrolmentProgress enrolment={enrolment} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gap },
  cover: {
    width: size.control,
    height: size.control,
    borderRadius: radius.tile,
    backgroundColor: colors.raised,
  },
});
