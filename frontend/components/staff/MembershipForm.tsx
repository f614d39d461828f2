import { TypedMembership } from '@gym/domain/rules/staffForms';
import { EMPTY_DATE } from '@gym/domain/rules/typedDates';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DateFields } from '@/components/ui/DateFields';
import { FormField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAddMembership } from '@/queries/staff';
import { MEMBERSHIP_NO_FIELD } from './deskFields';
import { DeskForm } from './DeskForm';

export function MembershipForm(): ReactNode {
  const add = useAddMembership();
  const form = useForm({
    resolver: zodResolver(TypedMembership),
    defaultValues: { membershipNo: '', dob: EMPTY_DATE },
  });
  return (
    <DeskForm
      title="New membership"
      submitLabel="Save membership"
      parent="/staff/memberships"
      form={form}
      save={async (membership) =>
        `Membership ${(await add.mutateAsync(membership)).membershipNo} saved`
      }
    >
      <FormField control={form.control} name="membershipNo" {...MEMBERSHIP_NO_FIELD} />
      <DateFields control={form.control} name="dob" label="Date of birth" />
      <Text variant="caption" tone="secondary">
        The member types both to link their account. Until they do, saving the same number again
        corrects the date.
      </Text>
    </DeskForm>
  );
}
