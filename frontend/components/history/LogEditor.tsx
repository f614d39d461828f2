import { setsByExercise } from '@gym/domain/rules/loggedSets';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { type ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DateFields } from '@/components/ui/DateFields';
import { FormField } from '@/components/ui/Field';
import { PageHeader } from '@/components/ui/Headers';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { useDiscardQuestion } from '@/hooks/useDiscardQuestion';
import { useFieldAboveKeyboard } from '@/hooks/useFieldAboveKeyboard';
import { useToday } from '@/hooks/useNow';
import { useSubmit } from '@/hooks/useSubmit';
import { useCorrectLog, useSessionLog, type AnyLog } from '@/queries/sessionLogs';
import { useUser } from '@/stores/account';
import { toast } from '@/stores/toasts';
import { phoneZone } from '@/utils/dates';
import { logForm, typedLogOf } from '@/utils/logForm';
import { goBack } from '@/utils/navigation';
import { ExerciseFields } from './ExerciseFields';

const header = <PageHeader title="Edit session" fallback="/history" />;

function LogForm({ log }: { log: AnyLog }): ReactNode {
  // A refresh in the background must not move the rows under the member's fingers.
  const [opened] = useState(log);
  const reader = { unit: useUser().weightUnit, zone: phoneZone(), today: useToday() };
  const correct = useCorrectLog(log);
  const form = useForm({
    resolver: zodResolver(logForm(opened, reader)),
    defaultValues: typedLogOf(opened, reader),
  });
  const { isDirty, errors } = form.formState;
  const allowLeaving = useDiscardQuestion(isDirty);
  const { submit, busy, problem } = useSubmit(form, async (change) => {
    await correct.mutateAsync(change);
    allowLeaving();
    toast({ message: 'Session saved' });
    goBack(`/history/${log.id}`);
  });

  const scroll = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  useFieldAboveKeyboard(scroll, top, true);

  return (
    <Screen
      scrollRef={scroll}
      header={header}
      hero={<View ref={top} collapsable={false} />}
      footer={
        <>
          <Notice
            message={problem ?? errors.exercises?.message ?? errors.exercises?.root?.message}
          />
          <Button label="Save changes" busy={busy} onPress={submit} />
        </>
      }
    >
      <DateFields control={form.control} name="date" label="Date" />
      <Stack>
        {setsByExercise(opened.entries).map((exercise, index) => (
          <ExerciseFields
            key={exercise.key}
            form={form}
            index={index}
            exercise={exercise}
            unit={reader.unit}
          />
        ))}
      </Stack>
      <FormField
        control={form.control}
        name="note"
        label="Note"
        placeholder="How did it go?"
        multiline
      />
    </Screen>
  );
}

export function LogEditor(): ReactNode {
  const query = useSessionLog(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <LogForm log={query.data} />;
  return (
    <Screen header={header}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
