import { MAX_MEMBERS } from '@gym/domain/contracts/liveCalls';
import { LiveSessionPlan } from '@gym/domain/contracts/liveSessions';
import { addDays, momentIn } from '@gym/domain/rules/calendar';
import { OPENS_BEFORE_MIN } from '@gym/domain/rules/joinWindow';
import { TypedTime } from '@gym/domain/rules/typedTimes';
import { zodResolver } from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip, ChipStrip, Choices } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/Field';
import { PageHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useToday } from '@/hooks/useNow';
import { useSubmit } from '@/hooks/useSubmit';
import { useScheduleSession } from '@/queries/liveSessions';
import { toast } from '@/stores/toasts';
import { formatDate, phoneZone } from '@/utils/dates';
import { goBack } from '@/utils/navigation';
import { dayFromNow } from '@/utils/planWords';

const DAYS_AHEAD = Array.from({ length: 28 }, (_, days) => days);
const LENGTHS = [15, 30, 45, 60].map((value) => ({ value, label: `${value} min` }));

// The time keeps the API's name, so that the server's objection shows beside it.
const TypedStart = z.object({ date: z.string(), startAt: TypedTime });
const TypedPlan = LiveSessionPlan.extend(TypedStart.shape);

const instantOf = ({ date, startAt }: z.output<typeof TypedStart>): string =>
  momentIn(phoneZone(), date, startAt).toISOString();

export function ScheduleForm(): ReactNode {
  const today = useToday();
  const schedule = useScheduleSession();
  const form = useForm({
    resolver: zodResolver(TypedPlan),
    defaultValues: { title: '', date: today, startAt: '', durationMin: 30 },
  });
  const { control, setValue } = form;
  const typed = useWatch({ control });
  const start = TypedStart.safeParse(typed).data;
  const allowLeaving = useDiscardQuestion(form.formState.isDirty);
  const { submit, busy, problem } = useSubmit(form, async ({ title, durationMin, ...when }) => {
    await schedule.mutateAsync({ title, durationMin, startAt: instantOf(when) });
    toast({ message: 'Session scheduled' });
    allowLeaving();
    goBack('/creator/live');
  });

  return (
    <Screen
      header={<PageHeader title="Schedule live session" fallback="/creator/live" />}
      footer={
        <>
          <Notice message={problem} />
          <Button label="Schedule" busy={busy} onPress={submit} />
        </>
      }
    >
      <Card gap="gutter">
        <FormField control={control} name="title" label="Title" />
        <Stack gap="xs" role="radiogroup" aria-label="Day">
          <Text variant="label">Day</Text>
          <ChipStrip>
            {DAYS_AHEAD.map((days) => addDays(today, days)).map((date) => (
              <Chip
                key={date}
                role="radio"
                label={dayFromNow(date, today)}
                selected={date === typed.date}
                onPress={() => setValue('date', date)}
              />
            ))}
          </ChipStrip>
        </Stack>
        <FormField
          control={control}
          name="startAt"
          label="Start time"
          placeholder="18:30"
          hint={start && `Starts ${formatDate(instantOf(start), 'dayAndTime')}, your time`}
          icon={Clock}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Choices
          label="Length"
          choices={LENGTHS}
          value={typed.durationMin}
          onChange={(minutes) => setValue('durationMin', minutes)}
        />
      </Card>
      <Notice
        accent="primary"
        message={`Members of every club will see it. Up to ${MAX_MEMBERS} can join, from ${OPENS_BEFORE_MIN} minutes before the start.`}
      />
    </Screen>
  );
}
