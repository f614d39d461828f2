import type { Enrolment } from '@gym/domain/contracts/enrolments';
import { nextDayId } from '@gym/domain/rules/progress';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlanButton } from '@/components/planning/PlanButton';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { openDay } from '@/utils/planNavigation';

/** Planning leads until the program has been planned or begun; then starting the next day does. */
export function NextDayButtons({ enrolment }: { enrolment: Enrolment }): ReactNode {
  const next = nextDayId(enrolment);
  const isNew = enrolment.weekdays.length === 0 && enrolment.completedDayIds.length === 0;
  return (
    <Stack row wrap gap="sm">
      <PlanButton
        enrolment={enrolment}
        kind={isNew ? 'primary' : 'secondary'}
        style={styles.button}
      />
      {!!next && (
        <Button
          label="Start"
          icon={Play}
          kind={isNew ? 'secondary' : 'primary'}
          onPress={() => openDay(enrolment, next)}
          style={styles.button}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
