import type { ProgramSummary } from '@gym/domain/contracts/programs';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProgramBadges } from '@/components/programs/ProgramBadges';
import { Card } from '@/components/ui/Card';
import { Figures } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { byline, equipmentList } from '@/utils/programFacts';

interface Props {
  program: ProgramSummary;
  unpublished: boolean;
}

export function ProgramHeading({ program, unpublished }: Props): ReactNode {
  const { title, weeks, daysPerWeek, minutes, equipment } = program;
  return (
    <Stack gap="md">
      <Stack gap="sm">
        <ProgramBadges program={program} />
        <Stack gap={0}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text tone="secondary">{byline(program)}</Text>
        </Stack>
      </Stack>
      {unpublished && (
        <Notice
          accent="primary"
          message="This program is not in the catalogue. Only its creator and its followers see it."
        />
      )}
      <Card style={styles.card}>
        <Figures
          figures={[
            { label: weeks === 1 ? 'Week' : 'Weeks', value: weeks },
            { label: daysPerWeek === 1 ? 'Day a week' : 'Days a week', value: daysPerWeek },
            { label: 'Minutes', value: minutes },
          ]}
        />
        <Stack row gap="sm" justify="center" style={styles.equipment}>
          <Icon icon={Dumbbell} tone="primary" size={16} />
          <Text variant="label" tone="soft">
            {equipmentList(equipment)}
          </Text>
        </Stack>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: space.md, paddingBottom: space.gap },
  equipment: {
    paddingTop: space.gap,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
});
