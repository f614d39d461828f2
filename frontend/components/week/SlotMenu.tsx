import type { PlanSlot, PlanSlotChange } from '@gym/domain/contracts/planSlots';
import { planDayOf, slotDate } from '@gym/domain/rules/slots';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DatePicker } from '@/components/planning/DatePicker';
import { TimeField, useTimeForm } from '@/components/planning/TimeField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { space } from '@/constants/theme';
import { useSlotActions } from '@/hooks/useSlotActions';
import { toast } from '@/stores/toasts';
import { formatDate } from '@/utils/dates';

interface Props {
  slot: PlanSlot;
  slotsThatDay: number;
  onClose: () => void;
}

/** Everything that dragging does, without dragging; and the slot's time, and deleting it. */
export function SlotMenu({ slot, slotsThatDay, onClose }: Props): ReactNode {
  const actions = useSlotActions();
  const form = useTimeForm(slot.time);

  /** A time that was typed and not yet saved goes along with any other change. */
  function save(place: PlanSlotChange = {}, message?: string): void {
    void form.handleSubmit(({ time }) => {
      if (!actions.change(slot, { ...place, time })) return;
      onClose();
      if (message) toast({ message });
    })();
  }

  function moveTo(date: string): void {
    const { weekStart, weekday } = planDayOf(date);
    // A slot that goes to another week leaves the screen, so say where it went.
    save(
      { weekStart, weekday },
      weekStart === slot.weekStart ? undefined : `Moved to ${formatDate(date, 'longDay')}`,
    );
  }

  const reorder = (label: string, icon: typeof ArrowUp, position: number): ReactNode => (
    <Button
      compact
      kind="secondary"
      label={label}
      icon={icon}
      disabled={position < 0 || position >= slotsThatDay}
      onPress={() => save({ position })}
      style={styles.half}
    />
  );

  return (
    <Sheet
      title={slot.dayTitle}
      onClose={onClose}
      footer={
        <Button
          kind="danger"
          icon={Trash}
          label="Delete from my week"
          onPress={() => actions.remove(slot) && onClose()}
        />
      }
    >
      <DatePicker label="Move to" date={slotDate(slot)} onChange={moveTo} />
      {slotsThatDay > 1 && (
        <Stack row wrap gap="sm">
          {reorder('Move up', ArrowUp, slot.position - 1)}
          {reorder('Move down', ArrowDown, slot.position + 1)}
        </Stack>
      )}
      <TimeField
        form={form}
        onSubmit={save}
        onPick={save}
        trailing={
          form.formState.isDirty && (
            <Button compact label="Save" onPress={save} style={styles.save} />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 }, save: { marginRight: space.xs + 1 } });
