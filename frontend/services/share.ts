import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Opens the share sheet. Most desktop browsers have none, so there the text is copied. */
export async function shareText(message: string): Promise<'shared' | 'copied' | 'dismissed'> {
  if (Platform.OS !== 'web') {
    return (await Share.share({ message })).action === Share.sharedAction ? 'shared' : 'dismissed';
  }
  if (typeof navigator.share === 'function') {
    return navigator.share({ text: message }).then(
      () => 'shared',
      () => 'dismissed',
    );
  }
  await setStringAsync(message);
  return 'copied';
}
