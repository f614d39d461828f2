import { User } from '@gym/domain/contracts/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { tokenStore } from './tokenStore';

const ACCOUNT_KEY = 'account';

export interface SignIn {
  token: string;
  user: User;
}

export async function readSignIn(): Promise<SignIn | undefined> {
  const [token, account] = await Promise.all([
    tokenStore.read(),
    AsyncStorage.getItem(ACCOUNT_KEY),
  ]);
  const user = User.safeParse(account && JSON.parse(account));
  return token && user.success ? { token, user: user.data } : undefined;
}

/** In this order, a crash half-way never pairs one member's account with another's token. */
export async function saveSignIn({ token, user }: SignIn): Promise<void> {
  await AsyncStorage.removeItem(ACCOUNT_KEY);
  await tokenStore.write(token);
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(user));
}

/** Changes or clears what is saved, unless another browser tab has signed in over `token` since. */
export async function replaceSignIn(token: string, next: SignIn | undefined): Promise<void> {
  if ((await tokenStore.read()) !== token) return;
  await Promise.all(
    next
      ? [tokenStore.write(next.token), AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(next.user))]
      : [tokenStore.clear(), AsyncStorage.removeItem(ACCOUNT_KEY)],
  );
}
