import { Profile } from '@gym/domain/contracts/account';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import { useUpdateProfile } from '@/queries/account';
import { useUser } from '@/stores/account';

const Name = Profile.pick({ displayName: true });

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { displayName } = useUser();
  const update = useUpdateProfile({ formShowsError: true });
  const form = useForm({ resolver: zodResolver(Name), defaultValues: { displayName } });
  const { submit, busy, problem } = useSubmit(form, (name) =>
    update.mutateAsync(name).then(onClose),
  );
  return (
    <Sheet
      title="Your name"
      onClose={onClose}
      footer={<Button label="Save" busy={busy} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Name"
        hint="Your club's staff and coaches see it"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <Notice message={problem} />
    </Sheet>
  );
}
