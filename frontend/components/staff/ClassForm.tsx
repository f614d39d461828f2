import { typedClass } from '@gym/domain/rules/staffForms';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DateFields } from '@/components/ui/DateFields';
import { FormField } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Stack';
import { useCreateClass } from '@/queries/staff';
import { classTitle } from '@/utils/classWords';
import { clubTimeField, todayAt } from './deskFields';
import { DeskForm, withClub, type ClubFormProps } from './DeskForm';

function Form({ title, club }: ClubFormProps): ReactNode {
  const create = useCreateClass();
  const form = useForm({
    resolver: zodResolver(typedClass(club.timeZone)),
    defaultValues: {
      name: '',
      coachName: '',
      room: '',
      date: todayAt(club),
      time: '',
      durationMin: '',
      capacity: '',
    },
  });
  const { control } = form;
  return (
    <DeskForm
      title={title}
      submitLabel="Create class"
      parent="/staff/classes"
      form={form}
      save={async (details) =>
        `Created: ${classTitle(await create.mutateAsync(details), club.timeZone)}`
      }
    >
      <FormField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormField control={control} name="coachName" label="Coach" autoCapitalize="words" />
      <FormField control={control} name="room" label="Room" />
      <DateFields control={control} name="date" label="Date (day, month, year)" />
      <FormField control={control} name="time" {...clubTimeField(club)} />
      <Stack row align="flex-start">
        <Stack grow>
          <FormField control={control} name="durationMin" label="Minutes" inputMode="numeric" />
        </Stack>
        <Stack grow>
          <FormField control={control} name="capacity" label="Places" inputMode="numeric" />
        </Stack>
      </Stack>
    </DeskForm>
  );
}

export const ClassForm = withClub('New class', Form);
