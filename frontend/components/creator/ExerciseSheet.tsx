import type { Exercise } from '@gym/domain/contracts/exercises';
import type { DayExercise } from '@gym/domain/contracts/programs';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Demonstration } from '@/components/exercises/Demonstration';
import { MediaField } from '@/components/media/MediaField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { confirmDiscard } from '@/hooks/useDiscardQuestion';
import { useUpload } from '@/queries/uploads';
import { fieldsOf, TypedExercise } from '@/utils/typedExercise';
import { LibraryMatches } from './LibraryMatches';

const NUMBER_ROWS = [
  [
    { name: 'sets', label: 'Sets', inputMode: 'numeric' },
    { name: 'reps', label: 'Reps', inputMode: 'numeric' },
    { name: 'repsMax', label: 'Up to', inputMode: 'numeric' },
  ],
  [
    { name: 'durationSec', label: 'Or a time', placeholder: '0:45' },
    { name: 'restSec', label: 'Rest', placeholder: '1:30' },
  ],
] as const;

interface Props {
  /** Absent for a new one. */
  line?: DayExercise;
  onSave: (line: DayExercise) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ExerciseSheet({ line, onSave, onRemove, onClose }: Props): ReactNode {
  const form = useForm({ resolver: zodResolver(TypedExercise), defaultValues: fieldsOf(line) });
  const { control, setValue } = form;
  const [name, exerciseId, videoUrl, perSide] = useWatch({
    control,
    name: ['name', 'exerciseId', 'videoUrl', 'perSide'],
  });
  const upload = useUpload('video', (url) => setValue('videoUrl', url, { shouldDirty: true }));
  const uploading = upload.percent !== undefined;
  const unsaved = form.formState.isDirty || uploading;
  const save = form.handleSubmit((typed) => onSave({ ...line, ...typed }));

  function pick(exercise: Exercise): void {
    const dose = exercise.measure === 'time' && { reps: '', repsMax: '', durationSec: '0:30' };
    const picked = {
      name: exercise.name,
      exerciseId: exercise.id,
      perSide: exercise.perSide,
      videoUrl: videoUrl ?? exercise.videoUrl,
    };
    form.reset({ ...form.getValues(), ...picked, ...dose }, { keepDefaultValues: true });
  }

  return (
    <Sheet
      title={line ? 'Edit exercise' : 'Add an exercise'}
      onClose={async () => (!unsaved || (await confirmDiscard())) && onClose()}
      footer={
        <Stack row gap="sm">
          {line && <Button kind="danger" label="Remove" onPress={onRemove} />}
          <Button
            label={line ? 'Done' : 'Add'}
            disabled={uploading}
            onPress={save}
            style={{ flex: 1 }}
          />
        </Stack>
      }
    >
      <FormField
        control={control}
        name="name"
        label="Exercise"
        placeholder="Search the library, or name your own"
        autoFocus={!line}
        readOnly={!!exerciseId}
        hint={exerciseId && 'From the library, with its cues'}
      />
      {!exerciseId && <LibraryMatches typed={name} onPick={pick} />}
      {NUMBER_ROWS.map((row) => (
        <Stack key={row[0].name} row gap="sm" align="flex-start">
          {row.map((field) => (
            <Stack key={field.name} grow>
              <FormField control={control} {...field} />
            </Stack>
          ))}
        </Stack>
      ))}
      <Stack row>
        <Chip
          label="Each side"
          selected={perSide}
          onPress={() => setValue('perSide', !perSide, { shouldDirty: true })}
        />
      </Stack>
      <FormField control={control} name="note" label="Note (optional)" />
      <MediaField
        noun="video"
        upload={upload}
        url={videoUrl}
        preview={<Demonstration name={name} videoUrl={videoUrl} />}
        onRemove={() => setValue('videoUrl', undefined, { shouldDirty: true })}
      />
    </Sheet>
  );
}
