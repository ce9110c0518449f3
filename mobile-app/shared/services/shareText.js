import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

/** Opens the share sheet. Desktop browsers have none, so the web build copies the text instead. */
export async function shareText(message) {
  if (Platform.OS === 'web') return { wasCopied: await setStringAsync(message) };
  await Share.share({ message });
  return { wasCopied: false };
}
