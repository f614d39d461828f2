import { placeKey, placesOf, type Place } from '@gym/domain/rules/programShape';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useSaveProgram } from '@/queries/authoring';
import { savedDraft } from '@/services/savedDrafts';
import { useUser } from '@/stores/account';
import { toast, toastError } from '@/stores/toasts';
import { weekAndDay } from '@/utils/planWords';
import { FinishedDraft, type FinishedProgram, type ProgramDraft } from '@/utils/programDraft';
import { useSubmit } from './useSubmit';

export type DraftForm = UseFormReturn<ProgramDraft, unknown, FinishedProgram>;

interface Editor {
  form: DraftForm;
  /** The week on screen. A refused save moves it to the first fault. */
  week: number;
  showWeek: (week: number) => void;
  save: (published: boolean) => void;
  discard: () => Promise<void>;
  busy: boolean;
  problem: string | undefined;
}

export function useProgramEditor(programId: string, draft: ProgramDraft): Editor {
  const userId = useUser().id;
  const onPhone = useMemo(() => savedDraft(userId, programId), [userId, programId]);
  const form = useForm({ resolver: zodResolver(FinishedDraft), defaultValues: draft });
  const [weeks, daysPerWeek] = useWatch({ control: form.control, name: ['weeks', 'daysPerWeek'] });
  const [week, showWeek] = useState(1);
  const saveProgram = useSaveProgram(programId);
  const publishing = useRef(false);

  useEffect(() => {
    const watching = form.watch(() => void onPhone.write(form.getValues()).catch(toastError));
    return () => watching.unsubscribe();
  }, [form, onPhone]);

  const firstFaultyDay = (errors: FieldErrors<ProgramDraft>): Place | undefined =>
    placesOf(weeks, daysPerWeek).find((place) => errors.days?.[placeKey(place)]);

  const { submit, busy, problem } = useSubmit(
    form,
    async (program) => {
      const { published } = await saveProgram.mutateAsync({
        ...program,
        published: publishing.current,
      });
      await onPhone.clear();
      toast({
        message: published ? 'Published in the catalogue' : 'Saved, and not in the catalogue',
      });
      router.dismissTo('/creator');
    },
    (errors) => showWeek(firstFaultyDay(errors)?.week ?? week),
  );

  // The field at fault may be far from the buttons, so its message is repeated beside them.
  function firstFault(errors: FieldErrors<ProgramDraft>): string | undefined {
    const detail =
      errors.title ?? errors.description ?? errors.level ?? errors.goal ?? errors.location;
    const place = firstFaultyDay(errors);
    if (detail || !place) return detail?.message;
    const day = errors.days?.[placeKey(place)];
    return `${weekAndDay(place)}: ${(day?.title ?? day?.exercises)?.message}`;
  }

  return {
    form,
    week: Math.min(week, weeks),
    showWeek,
    save(published) {
      publishing.current = published;
      submit();
    },
    discard: () => onPhone.clear().then(() => router.dismissTo('/creator'), toastError),
    busy,
    problem: problem ?? firstFault(form.formState.errors),
  };
}
