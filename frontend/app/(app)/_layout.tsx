import { Redirect, usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AccountCache } from '@/components/shell/AccountCache';
import { SignedInStack } from '@/components/shell/SignedInStack';
import { useAccount, UserContext } from '@/stores/account';
import { useDestination } from '@/stores/destination';

/** A page opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

function ToSignIn(): ReactNode {
  const [asked] = useState(usePathname());
  // Whoever signs in after a sign-out may be someone else, and starts at Home.
  const path = useAccount((state) => (state.ended ? '/' : asked));
  useEffect(() => useDestination.setState({ path }), [path]);
  return <Redirect href="/sign-in" />;
}

export default function SignedInLayout(): ReactNode {
  const user = useAccount((state) => state.signIn?.user);
  if (!user) return <ToSignIn />;
  return (
    <UserContext value={user}>
      <AccountCache key={user.id} userId={user.id}>
        <SignedInStack />
      </AccountCache>
    </UserContext>
  );
}
