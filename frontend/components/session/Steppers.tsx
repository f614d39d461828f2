import { type ExercisePlan, fieldsOf, type SessionSet } from '@gym/domain/rules/session/model';
import { changeSet } from '@gym/domain/rules/session/sets';
import { stepped } from '@gym/domain/rules/session/stepping';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius } from '@/constants/theme';
import { haptics } from '@/services/haptics';
import { useUser } from '@/stores/account';
import { useEditSession } from '@/stores/session';
import { FIELD_NAMES, fieldText, fieldUnit, type SetField } from '@/utils/setText';

/** The next set's numbers, within reach of a thumb. */
export function Steppers({ set, plan }: { set: SessionSet; plan: ExercisePlan }): ReactNode {
  const { weightUnit } = useUser();
  const edit = useEditSession();

  function step(field: SetField, direction: 1 | -1): void {
    const value = stepped(field, set.values[field], direction, plan, weightUnit);
    haptics.tick();
    edit((session) => changeSet(session, set.key, field, value));
  }

  return (
    <Stack row wrap gap="sm">
      {fieldsOf(plan).map((field) => {
        const name = FIELD_NAMES[field].toLowerCase();
        return (
          <Stack key={field} row gap={0} justify="space-between" style={styles.stepper}>
            <IconButton
              icon={Minus}
              label={`Decrease ${name}`}
              ground="clear"
              tone="primary"
              onPress={() => step(field, -1)}
            />
            <Stack gap={0} align="center" accessible aria-live="polite" style={styles.value}>
              <Text variant="row" maxFontSizeMultiplier={1.3}>
                {fieldText(field, set.values[field], weightUnit) || '–'}
              </Text>
              <Text variant="badge" tone="secondary" maxFontSizeMultiplier={1.3}>
                {fieldUnit(field, weightUnit)}
              </Text>
            </Stack>
            <IconButton
              icon={Plus}
              label={`Increase ${name}`}
              ground="clear"
              tone="primary"
              onPress={() => step(field, 1)}
            />
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexGrow: 1,
    paddingVertical: 4,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  // Wide enough for most values, so that the buttons stay put under the thumb.
  value: { minWidth: 48 },
});
