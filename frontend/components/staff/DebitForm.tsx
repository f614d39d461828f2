import { DebitStatus } from '@gym/domain/contracts/club';
import { formatMoney } from '@gym/domain/rules/money';
import { typedDebit } from '@gym/domain/rules/staffForms';
import { zodResolver } from '@hookform/resolvers/zod';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Choices } from '@/components/ui/Chip';
import { DateFields } from '@/components/ui/DateFields';
import { FormField } from '@/components/ui/Field';
import { DEBIT_STATUSES } from '@/constants/debits';
import { useRecordDebit } from '@/queries/staff';
import { MEMBERSHIP_NO_FIELD, todayAt } from './deskFields';
import { DeskForm, withClub, type ClubFormProps } from './DeskForm';

const STATUSES = DebitStatus.options.map((value) => ({
  value,
  label: DEBIT_STATUSES[value].label,
}));

function Form({ title, club }: ClubFormProps): ReactNode {
  const record = useRecordDebit();
  const form = useForm({
    resolver: zodResolver(typedDebit(club.currency)),
    defaultValues: {
      membershipNo: '',
      amountCents: '',
      date: todayAt(club),
      status: 'paid' as const,
    },
  });
  const { control } = form;
  const { value, onChange } = useController({ control, name: 'status' }).field;
  return (
    <DeskForm
      title={title}
      submitLabel="Record debit"
      form={form}
      save={async (debit) => {
        const { amountCents, currency, membershipNo } = await record.mutateAsync(debit);
        return `${formatMoney(amountCents, currency)} recorded for ${membershipNo}`;
      }}
    >
      <FormField control={control} name="membershipNo" {...MEMBERSHIP_NO_FIELD} />
      <FormField
        control={control}
        name="amountCents"
        label={`Amount (${club.currency})`}
        placeholder="29.99"
        icon={Banknote}
        inputMode="decimal"
      />
      <DateFields control={control} name="date" label="Date (day, month, year)" />
      <Choices label="Status" choices={STATUSES} value={value} onChange={onChange} />
    </DeskForm>
  );
}

export const DebitForm = withClub('Record a debit', Form);
