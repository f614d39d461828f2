import { typedVisit } from '@gym/domain/rules/staffForms';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DateFields } from '@/components/ui/DateFields';
import { FormField } from '@/components/ui/Field';
import { useRecordVisit } from '@/queries/staff';
import { formatDate } from '@/utils/dates';
import { clubTimeField, MEMBERSHIP_NO_FIELD, todayAt } from './deskFields';
import { DeskForm, withClub, type ClubFormProps } from './DeskForm';

function Form({ title, club }: ClubFormProps): ReactNode {
  const record = useRecordVisit();
  const [time] = useState(() => formatDate(new Date().toISOString(), 'time', club.timeZone));
  const form = useForm({
    resolver: zodResolver(typedVisit(club.timeZone)),
    defaultValues: { membershipNo: '', date: todayAt(club), time },
  });
  const { control } = form;
  return (
    <DeskForm
      title={title}
      submitLabel="Record visit"
      form={form}
      save={async (visit) => `Visit recorded for ${(await record.mutateAsync(visit)).membershipNo}`}
    >
      <FormField control={control} name="membershipNo" {...MEMBERSHIP_NO_FIELD} />
      <DateFields control={control} name="date" label="Date (day, month, year)" />
      <FormField control={control} name="time" {...clubTimeField(club)} />
    </DeskForm>
  );
}

export const VisitForm = withClub('Record a visit', Form);
