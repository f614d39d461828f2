import { PasswordChange } from '@gym/domain/contracts/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CodeBoxes } from '@/components/account/CodeBoxes';
import { PasswordField } from '@/components/account/PasswordField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/hooks/useSubmit';
import { useRequestCode, useSetPassword } from '@/queries/account';
import { useUser } from '@/stores/account';
import { toast } from '@/stores/toasts';
import { wrappable } from '@/utils/words';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { email } = useUser();
  const [codesSent, setCodesSent] = useState(0);
  const requestCode = useRequestCode();
  const setPassword = useSetPassword();
  const form = useForm({
    resolver: zodResolver(PasswordChange),
    defaultValues: { code: '', password: '' },
  });
  const { submit, busy, problem } = useSubmit(form, async (change) => {
    await setPassword.mutateAsync(change);
    onClose();
    toast({ message: 'Password saved' });
  });

  function onCodeSent(): void {
    form.setValue('code', '');
    form.clearErrors('code');
    setCodesSent(codesSent + 1);
  }

  const sendCode = {
    busy: requestCode.isPending,
    onPress: () => requestCode.mutate({ email }, { onSuccess: onCodeSent }),
  };

  if (codesSent === 0) {
    return (
      <Sheet
        title="Password"
        onClose={onClose}
        footer={<Button label="Send me a code" {...sendCode} />}
      >
        <Text tone="soft">
          To be sure it is you, we send a code to {wrappable(email)}. Saving a password signs out
          your other devices.
        </Text>
        <Notice message={requestCode.error?.message} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Password"
      onClose={onClose}
      footer={<Button label="Save password" busy={busy} onPress={submit} />}
    >
      <Text tone="soft">
        Enter the {codesSent > 1 ? 'new' : 'six-digit'} code sent to {wrappable(email)}.
      </Text>
      <CodeBoxes key={codesSent} onChange={(code) => form.setValue('code', code)} />
      <Notice message={form.formState.errors.code?.message} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="At least 8 characters"
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Notice message={problem ?? requestCode.error?.message} />
      <Button kind="link" label="Send a new code" {...sendCode} />
    </Sheet>
  );
}
