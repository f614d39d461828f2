import { CodeSignIn, SignInCode } from '@gym/domain/contracts/account';
import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { BackButton } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { useSubmit } from '@/hooks/useSubmit';
import { useCodeSignIn, useRequestCode } from '@/queries/account';
import { toast, toastError } from '@/stores/toasts';
import { AccountPage } from './AccountPage';
import { CodeBoxes } from './CodeBoxes';

export function CodeForm({ email }: { email: string }): ReactNode {
  const signIn = useCodeSignIn();
  const requestCode = useRequestCode();
  const form = useForm({ resolver: zodResolver(CodeSignIn), defaultValues: { email, code: '' } });
  const { submit, busy, problem } = useSubmit(form, signIn.mutateAsync);

  function typed(code: string): void {
    const changed = code !== form.getValues('code');
    form.setValue('code', code);
    // A code has five tries, so the same digits are never sent twice unasked.
    if (changed && SignInCode.safeParse(code).success) submit();
  }

  function resend(): void {
    requestCode.mutate(
      { email },
      { onSuccess: () => toast({ message: 'A new code is on its way' }), onError: toastError },
    );
  }

  return (
    <AccountPage
      icon={ShieldCheck}
      title="Check your e-mail"
      message={`Enter the six-digit code sent to ${email}.`}
      header={<BackButton fallback="/sign-in" />}
      links={
        <Button kind="link" label="Send a new code" busy={requestCode.isPending} onPress={resend} />
      }
    >
      <CodeBoxes onChange={typed} />
      <Notice message={form.formState.errors.code?.message ?? problem} />
      <Button label="Sign in" busy={busy} onPress={submit} />
    </AccountPage>
  );
}
