import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { ChoreDetailScreen, ChoreEditorScreen } from '../features/chores/index.js';
import { useAppearance } from '../shared/theme/appearance.jsx';
import TabNavigator from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();

export default function HouseholdNavigator() {
  const { t } = useTranslation();
  const { colors, scheme } = useAppearance();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ChoreDetail" component={ChoreDetailScreen} />
        <Stack.Screen name="ChoreEditor" component={ChoreEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
