import { MembershipLink } from '@gym/domain/contracts/account';
import { EMPTY_DATE, TypedDate } from '@gym/domain/rules/typedDates';
import { zodResolver } from '@hookform/resolvers/zod';
import Gift from 'lucide-react-native/icons/gift';
import Hash from 'lucide-react-native/icons/hash';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { DateFields } from '@/components/ui/DateFields';
import { FormField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useSubmit } from '@/hooks/useSubmit';
import { useLinkMembership } from '@/queries/account';
import { toast } from '@/stores/toasts';
import { AccountPage } from './AccountPage';

const TypedLink = MembershipLink.extend({ dob: TypedDate });

interface Props {
  header?: ReactNode;
  onDone: () => void;
}

export function LinkMembershipForm({ header, onDone }: Props): ReactNode {
  const link = useLinkMembership();
  const form = useForm({
    resolver: zodResolver(TypedLink),
    defaultValues: { membershipNo: '', dob: EMPTY_DATE, referralCode: '' },
  });
  const { submit, busy, problem } = useSubmit(form, async (membership) => {
    await link.mutateAsync(membership);
    toast({ message: 'Membership linked' });
    onDone();
  });

  return (
    <AccountPage
      icon={IdCard}
      title="Link membership"
      message="It opens classes, live coaching and your club's news. Programs work without one."
      header={header}
      links={<Button kind="link" label="Skip" onPress={onDone} />}
    >
      <FormField
        control={form.control}
        name="membershipNo"
        label="Membership number"
        placeholder="On your club card"
        icon={Hash}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateFields control={form.control} name="dob" label="Date of birth" />
      <FormField
        control={form.control}
        name="referralCode"
        label="Referral code (optional)"
        placeholder="From a friend"
        icon={Gift}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Notice message={problem} />
      <Button label="Link membership" busy={busy} onPress={submit} />
    </AccountPage>
  );
}
