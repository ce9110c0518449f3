import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../shared/hooks/useServices.js';

/** Shows a message that arrives in the open app as a toast, and opens one that is pressed. */
export function usePushMessages() {
  const navigation = useNavigation();
  const { push, toasts } = useServices();

  useEffect(() => {
    function openMessage({ choreId }) {
      if (choreId) navigation.push('ChoreDetail', { choreId });
      else navigation.popTo('Tabs', { screen: 'Today' });
    }

    return push.onMessage(({ title, body, data, wasPressed }) => {
      if (wasPressed) {
        openMessage(data);
        return;
      }
      const id = `push ${data.kind} ${data.choreId}`;
      toasts.show({ id, tone: 'brand', title, message: body, onPress: () => openMessage(data) });
    });
  }, [navigation, push, toasts]);
}
