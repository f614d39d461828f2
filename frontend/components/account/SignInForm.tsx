import { CodeRequest, PasswordSignIn } from '@gym/domain/contracts/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useSubmit } from '@/hooks/useSubmit';
import { usePasswordSignIn, useRequestCode } from '@/queries/account';
import { useAccount } from '@/stores/account';
import { AccountPage } from './AccountPage';
import { PasswordField } from './PasswordField';

const WithoutPassword = CodeRequest.extend({ password: z.string() });

export function SignInForm(): ReactNode {
  const [withPassword, setWithPassword] = useState(false);
  const expired = useAccount((state) => state.ended === 'expired');
  const requestCode = useRequestCode();
  const passwordSignIn = usePasswordSignIn();
  const form = useForm({
    resolver: zodResolver(withPassword ? PasswordSignIn : WithoutPassword),
    defaultValues: { email: '', password: '' },
  });
  const { submit, busy, problem } = useSubmit(form, async ({ email, password }) => {
    if (withPassword) return passwordSignIn.mutateAsync({ email, password });
    await requestCode.mutateAsync({ email });
    router.push({ pathname: '/code', params: { email } });
  });

  function switchWay(): void {
    form.clearErrors();
    setWithPassword(!withPassword);
  }

  return (
    <AccountPage
      icon={Dumbbell}
      title="Gym Club Workout"
      message="Sign in or join with your e-mail address."
      links={
        <Button
          kind="link"
          label={withPassword ? 'Use an e-mailed code instead' : 'Use a password instead'}
          onPress={switchWay}
        />
      }
    >
      {expired && (
        <Notice
          accent="primary"
          message="Please sign in again. Your logged sets are safe on this phone."
        />
      )}
      <FormField
        control={form.control}
        name="email"
        label="E-mail address"
        placeholder="you@example.com"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={withPassword ? () => form.setFocus('password') : submit}
      />
      {withPassword && (
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
      )}
      <Notice message={problem} />
      <Button label={withPassword ? 'Sign in' : 'Send me a code'} busy={busy} onPress={submit} />
    </AccountPage>
  );
}
