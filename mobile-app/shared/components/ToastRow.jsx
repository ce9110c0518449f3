import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { SPACE } from '../theme/tokens.js';
import ActionButton from './ActionButton.jsx';
import IconDisc from './IconDisc.jsx';
import TextPair from './TextPair.jsx';
import Touchable from './Touchable.jsx';

const TONE_ICONS = { success: Check, info: Info, danger: CircleAlert, brand: Bell };

function ToastRow({ entry, onDismiss }) {
  const { tone, title, message, action, onPress } = entry;
  const spokenText = title ? `${title}. ${message}` : message;
  useAnnouncement(spokenText);

  const createPressHandler = (handlePress) => () => {
    onDismiss(entry);
    handlePress();
  };

  const content = (
    <>
      <IconDisc icon={TONE_ICONS[tone]} tone={tone} size={32} />
      <TextPair titleVariant="label" title={title ?? message} detail={title && message} />
    </>
  );

  if (onPress) {
    return (
      <Touchable label={spokenText} onPress={createPressHandler(onPress)} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {content}
      {action && (
        <ActionButton
          label={action.label}
          spokenLabel={title && `${action.label}: ${title}`}
          isCompact
          onPress={createPressHandler(action.onPress)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
  },
});

export default memo(ToastRow);
