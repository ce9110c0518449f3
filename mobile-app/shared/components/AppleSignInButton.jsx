import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';

import { useAppearance } from '../theme/appearance.jsx';
import { RADIUS } from '../theme/tokens.js';

/** App Review requires Apple's own button. */
export default function AppleSignInButton({ onPress }) {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  const { scheme } = useAppearance();
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={RADIUS.control}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 52 } });
