import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../hooks/useServices.js';
import { TAB_BAR } from '../theme/tokens.js';

/** Lets the end of a list scroll clear of the tab bar and the toast. */
export default function BottomSpacer() {
  const { toasts } = useServices();
  const toastHeight = useSyncExternalStore(toasts.subscribe, toasts.getHeight);
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.bottom + TAB_BAR.clearance + toastHeight }} />;
}
