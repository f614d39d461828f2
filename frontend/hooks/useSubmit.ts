import {
  get,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { messageOf, Refusal } from '@/utils/errors';

interface Submission {
  submit: () => void;
  busy: boolean;
  /** A failure that belongs to no one field. */
  problem: string | undefined;
}

/** Validates, saves, and puts the server's objections beside their fields. What was typed stays. */
export function useSubmit<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  save: (values: Parsed) => Promise<unknown>,
  onInvalid?: (errors: FieldErrors<Typed>) => void,
): Submission {
  const { isSubmitting, errors } = form.formState;

  function show(error: unknown): void {
    const objections = Object.entries(error instanceof Refusal ? error.fields : {}).filter(
      ([name]) => typeof get(form.getValues(), name) === 'string',
    );
    for (const [name, message] of objections) form.setError(name as Path<Typed>, { message });
    if (objections.length === 0) form.setError('root', { message: messageOf(error) });
  }

  return {
    submit() {
      if (!isSubmitting) void form.handleSubmit((values) => save(values).catch(show), onInvalid)();
    },
    busy: isSubmitting,
    problem: errors.root?.message,
  };
}
