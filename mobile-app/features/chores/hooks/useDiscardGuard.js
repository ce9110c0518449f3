import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** Holds Cancel, the back gesture and Android's back button for confirmation while `isDirty`. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isSaved = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isSaved.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),

    discardChanges() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },

    /** Runs `saveChanges` once, however often Save is pressed, and leaves without asking. */
    saveAndLeave(saveChanges) {
      if (isSaved.current) return;
      isSaved.current = true;
      saveChanges();
      navigation.goBack();
    },
  };
}
