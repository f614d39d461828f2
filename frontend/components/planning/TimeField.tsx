import { TypedTimeOrNone } from '@gym/domain/rules/typedTimes';
import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Stack';

const USUAL_TIMES = ['07:00', '09:00', '12:30', '17:30', '18:30', '20:00'];

const Timed = z.object({ time: TypedTimeOrNone });
type TimeForm = UseFormReturn<z.input<typeof Timed>, unknown, z.output<typeof Timed>>;

export function useTimeForm(time?: string | null): TimeForm {
  return useForm({ resolver: zodResolver(Timed), defaultValues: { time: time ?? '' } });
}

interface Props {
  form: TimeForm;
  onSubmit: () => void;
  /** Called after a tap on one of the usual times. */
  onPick?: () => void;
  trailing?: ReactNode;
}

export function TimeField({ form, onSubmit, onPick, trailing }: Props): ReactNode {
  const typed = useWatch({ control: form.control, name: 'time' });
  const { data: understood } = TypedTimeOrNone.safeParse(typed);

  function pick(time: string | null): void {
    form.setValue('time', time ?? '', { shouldValidate: true, shouldDirty: true });
    onPick?.();
  }

  return (
    <Stack gap="xs">
      <FormField
        control={form.control}
        name="time"
        label="Time (optional)"
        placeholder="Type one, or tap below"
        hint={understood && understood !== typed ? `Read as ${understood}` : undefined}
        icon={Clock}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={20}
        onSubmitEditing={() => onSubmit()}
        trailing={trailing}
      />
      <ChipStrip>
        {[null, ...USUAL_TIMES].map((time) => (
          <Chip
            key={time}
            label={time ?? 'Any time'}
            selected={time === understood}
            onPress={() => pick(time)}
          />
        ))}
      </ChipStrip>
    </Stack>
  );
}
