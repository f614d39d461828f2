import type { WeightUnit } from '@gym/domain/contracts/measures';
import { type ExercisePlan, fieldsOf, type SessionSet } from '@gym/domain/rules/session/model';
import { changeSet } from '@gym/domain/rules/session/sets';
import {
  orEmpty,
  type Typed,
  TypedDuration,
  TypedReps,
  typedWeight,
} from '@gym/domain/rules/typedNumbers';
import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, use, useEffect, useMemo, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useEditSession } from '@/stores/session';
import { fieldText, type SetField } from '@/utils/setText';

type Texts = Record<string, string>;
export type SetForm = UseFormReturn<Texts, unknown, Record<string, number | undefined>>;

/** The forms of the rows on screen by set key, so that the main button can check or focus one. */
export const SetForms = createContext(new Map<number, SetForm>());

export interface SetEditing {
  form: SetForm;
  onFocus(): void;
  onType(field: SetField, text: string): void;
  onBlur(field: SetField): void;
}

function readerOf(
  field: SetField,
  plan: ExercisePlan,
  unit: WeightUnit,
): Typed<number | undefined> {
  if (field === 'reps') return TypedReps;
  if (field === 'durationSec') return TypedDuration;
  return plan.weight === 'required' ? typedWeight(unit) : orEmpty(typedWeight(unit));
}

/** Keeps a row's text and its set in step: each readable keystroke is stored at once. */
export function useSetForm(set: SessionSet, plan: ExercisePlan, unit: WeightUnit): SetEditing {
  const edit = useEditSession();
  const forms = use(SetForms);
  const schema = useMemo(
    () =>
      z.object(
        Object.fromEntries(fieldsOf(plan).map((field) => [field, readerOf(field, plan, unit)])),
      ),
    [plan, unit],
  );
  const form: SetForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: Object.fromEntries(
      fieldsOf(plan).map((field) => [field, fieldText(field, set.values[field], unit)]),
    ),
  });
  /** The numbers that the text stands for. A stored number that differs came from elsewhere. */
  const typed = useRef(set.values);
  const atFocus = useRef(set.values);

  useEffect(() => {
    forms.set(set.key, form);
    return () => void forms.delete(set.key);
  }, [forms, form, set.key]);

  useEffect(() => {
    for (const field of fieldsOf(plan).filter((each) => set.values[each] !== typed.current[each])) {
      form.setValue(field, fieldText(field, set.values[field], unit));
      form.clearErrors(field);
    }
    typed.current = set.values;
  }, [form, plan, set.values, unit]);

  const logged = set.loggedAt !== undefined;
  const read = (field: SetField, text: string): z.ZodSafeParseResult<number | undefined> =>
    readerOf(field, plan, unit).safeParse(text);

  return {
    form,
    onFocus() {
      atFocus.current = set.values;
    },
    onType(field, text) {
      const { success, data } = read(field, text);
      // "500,5" passes through 500 as it is typed, and that must not be what stays.
      const value = success || !logged ? data : atFocus.current[field];
      typed.current = { ...typed.current, [field]: value };
      edit((session) => changeSet(session, set.key, field, value));
      if (text.trim()) void form.trigger(field);
      else form.clearErrors(field);
    },
    onBlur(field) {
      if (!logged && !read(field, form.getValues(field)).success) return;
      form.setValue(field, fieldText(field, typed.current[field], unit));
      form.clearErrors(field);
    },
  };
}
