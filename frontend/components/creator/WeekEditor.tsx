import { placeKey, placesOf } from '@gym/domain/rules/programShape';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { WeekStepper } from '@/components/planning/WeekStepper';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DraftForm } from '@/hooks/useProgramEditor';
import { confirm } from '@/stores/confirmations';
import { toast } from '@/stores/toasts';
import { copyWeek } from '@/utils/programDraft';
import { DayEditor } from './DayEditor';

interface Props {
  form: DraftForm;
  week: number;
  onWeek: (week: number) => void;
}

export function WeekEditor({ form, week, onWeek }: Props): ReactNode {
  const [weeks, daysPerWeek] = useWatch({ control: form.control, name: ['weeks', 'daysPerWeek'] });
  const places = placesOf(weeks, daysPerWeek);

  async function copyToOthers(): Promise<void> {
    const draft = form.getValues();
    const overwrites = places.some(
      (place) => place.week !== week && draft.days[placeKey(place)]?.exercises.length,
    );
    const question = {
      title: 'Replace the other weeks?',
      message: `Each will become a copy of week ${week}.`,
      confirmLabel: 'Replace',
      destructive: true,
    };
    if (overwrites && !(await confirm(question))) return;
    form.setValue('days', copyWeek(draft, week), { shouldValidate: form.formState.isSubmitted });
    toast({ message: `Week ${week} copied to the others` });
  }

  return (
    <Stack>
      <WeekStepper
        unit="week"
        canGoBack={week > 1}
        canGoOn={week < weeks}
        onStep={(by) => onWeek(week + by)}
      >
        <Text variant="section" role="heading" aria-level={2}>{`Week ${week} of ${weeks}`}</Text>
      </WeekStepper>
      {places
        .filter((place) => place.week === week)
        .map((place) => (
          <DayEditor key={placeKey(place)} form={form} place={place} />
        ))}
      {weeks > 1 && (
        <Button
          kind="secondary"
          icon={Copy}
          label="Copy this week to the others"
          onPress={copyToOthers}
        />
      )}
    </Stack>
  );
}
