import type { WeightUnit } from '@gym/domain/contracts/measures';
import {
  type ExercisePlan,
  fieldsOf,
  isLogged,
  nextSet,
  type SessionSet,
} from '@gym/domain/rules/session/model';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { colors, radius, size, space, tint } from '@/constants/theme';
import { useSetActions } from '@/hooks/useSetActions';
import { useSetForm } from '@/hooks/useSetForm';
import { useSession } from '@/stores/session';
import { FIELD_NAMES } from '@/utils/setText';
import { SetInput } from './SetInput';

interface Props {
  set: SessionSet;
  number: number;
  plan: ExercisePlan;
  unit: WeightUnit;
}

/** Follows the store by itself, so that the outline can move on without rendering its row. */
function NextOutline({ setKey }: { setKey: number }): ReactNode {
  const isNext = useSession(({ session }) => session && nextSet(session)?.key === setKey);
  return isNext ? <View style={[StyleSheet.absoluteFill, styles.outline]} /> : null;
}

export const SetRow = memo(function SetRow({ set, number, plan, unit }: Props): ReactNode {
  const editing = useSetForm(set, plan, unit);
  const { log, undo } = useSetActions();
  const logged = isLogged(set);
  const fault = Object.values(editing.form.formState.errors)[0]?.message;
  return (
    <View style={[styles.row, logged && styles.logged]}>
      <NextOutline setKey={set.key} />
      <Stack row gap="sm">
        <Text
          variant="row"
          tone={logged ? 'success' : 'secondary'}
          centred
          maxFontSizeMultiplier={1.2}
          style={setColumns.number}
        >
          {number}
        </Text>
        {fieldsOf(plan).map((field) => (
          <SetInput
            key={field}
            field={field}
            label={`Set ${number} ${FIELD_NAMES[field].toLowerCase()}${field === 'weightKg' ? ` in ${unit}` : ''}`}
            editing={editing}
            logged={logged}
          />
        ))}
        <Tappable
          role="checkbox"
          aria-checked={logged}
          aria-label={`Set ${number} done`}
          onPress={() => (logged ? undo(set.key) : log([set.key]))}
          style={setColumns.tick}
        >
          <View style={[styles.circle, logged && styles.ticked]}>
            <Icon icon={Check} tone={logged ? 'onAccent' : 'secondary'} size={18} />
          </View>
        </Tappable>
      </Stack>
      {!!fault && (
        <Text variant="caption" tone="danger" role="alert" style={styles.fault}>
          {fault}
        </Text>
      )}
    </View>
  );
});

/** The fixed columns, which the headings share. */
export const setColumns = StyleSheet.create({
  number: { minWidth: 30, flexShrink: 0 },
  tick: { width: size.target, alignItems: 'center', justifyContent: 'center' },
});

const styles = StyleSheet.create({
  row: { padding: 6, borderRadius: radius.row, backgroundColor: colors.card },
  logged: { backgroundColor: tint('success') },
  outline: {
    pointerEvents: 'none',
    borderRadius: radius.row,
    borderWidth: 1.5,
    borderColor: colors.primary,
  },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.raised,
  },
  ticked: { backgroundColor: colors.success, borderColor: colors.success },
  fault: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
