import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../theme/appearance.jsx';
import { CENTERED_COLUMN, RADIUS, SPACE } from '../theme/tokens.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';

const RISE_KEYFRAMES = {
  from: { transform: [{ translateY: 400 }] },
  to: { transform: [{ translateY: 0 }] },
};

/**
 * A modal bottom sheet, shown while mounted. With `hasUnsavedInput` a tap outside does not close
 * it, and with `isBusy` nothing does, so that the outcome of its request is seen.
 */
export default function Sheet({ title, hasUnsavedInput, isBusy, footer, onClose, children }) {
  const { t } = useTranslation();
  const { colors, durations } = useAppearance();
  const insets = useSafeAreaInsets();

  // A pressed notification can open another screen while the sheet is up.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  function closeUnlessBusy() {
    if (!isBusy) onClose();
  }

  const panelStyle = {
    marginTop: insets.top + SPACE.lg,
    paddingBottom: insets.bottom + SPACE.sm,
    backgroundColor: colors.card,
    animationName: RISE_KEYFRAMES,
    animationDuration: durations.sheet,
    animationTimingFunction: 'ease-out',
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={closeUnlessBusy}
    >
      <View
        onStartShouldSetResponder={() => !hasUnsavedInput}
        onResponderRelease={closeUnlessBusy}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View onAccessibilityEscape={closeUnlessBusy} style={[styles.panel, panelStyle]}>
          <View style={styles.header}>
            <AppText variant="title" headingLevel={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} disabled={isBusy} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...CENTERED_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: 12,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  title: { flex: 1 },
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
  },
});
