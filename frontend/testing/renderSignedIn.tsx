import { NavigationContext } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { AppFrame } from '@/components/shell/AppFrame';
import { createQueryClient } from '@/queries/client';
import { useAccount, UserContext } from '@/stores/account';

export const sam = {
  id: 'sam',
  authId: 'sam',
  email: 'sam@example.com',
  role: 'member',
  displayName: 'Sam',
  homeClubId: null,
  membershipNo: null,
  notifyNews: false,
  referralCode: 'ABCDEFGH',
  weightUnit: 'kg',
  hasPassword: false,
  canPostNetworkNews: false,
  createdAt: '2027-01-04T09:00:00.000Z',
};

const focusedScreen = { isFocused: () => true, addListener: () => () => {} };

/** Renders as a signed-in screen would. `cached` is a list of `[queryKey, data]`. */
export function renderSignedIn(element, { user = sam, cached = [] } = {}) {
  const client = createQueryClient();
  client.setDefaultOptions({
    ...client.getDefaultOptions(),
    mutations: { ...client.getDefaultOptions().mutations, gcTime: Infinity },
  });
  for (const [key, data] of cached) client.setQueryData(key, data);
  useAccount.setState({ restored: true, signIn: { token: 'token', user } });
  const wrapper = ({ children }) => (
    <AppFrame>
      <UserContext value={user}>
        <QueryClientProvider client={client}>
          <NavigationContext value={focusedScreen}>{children}</NavigationContext>
        </QueryClientProvider>
      </UserContext>
    </AppFrame>
  );
  return { client, ...render(element, { wrapper }) };
}
