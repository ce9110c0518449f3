import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../shared/components/AppText.jsx';
import MugsMark from '../../../shared/components/MugsMark.jsx';
import ScrollScreen from '../../../shared/components/ScrollScreen.jsx';
import { LIGHT_COLORS, LOGO_COLORS } from '../../../shared/theme/colors.js';
import { RADIUS, SPACE } from '../../../shared/theme/tokens.js';
import SignInCard from '../components/SignInCard.jsx';

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={LIGHT_COLORS.welcomeGradient}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      <ScrollScreen contentStyle={styles.content}>
        <View style={styles.brand}>
          <View style={styles.disc}>
            <MugsMark size={68} colors={LOGO_COLORS} />
          </View>
          <AppText variant="display" color="onGradient" headingLevel={1}>
            {t('common.appName')}
          </AppText>
          <AppText color="onGradient">{t('common.tagline')}</AppText>
        </View>
        <SignInCard />
      </ScrollScreen>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { maxWidth: 460, justifyContent: 'center', paddingTop: SPACE.xl },
  brand: { alignItems: 'center', marginBottom: SPACE.sm },
  // The gradient is the same in both color schemes, and so is the mark on it.
  disc: {
    padding: 10,
    marginBottom: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_COLORS.frost,
    boxShadow: `0 0 0 6px ${LIGHT_COLORS.frostEdge}`,
  },
});
