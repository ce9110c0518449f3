import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { AllChoresScreen } from '../features/chores/index.js';
import { ProgressScreen } from '../features/progress/index.js';
import { usePushMessages, usePushRegistration } from '../features/reminders/index.js';
import { SettingsScreen } from '../features/settings/index.js';
import { TodayScreen } from '../features/today/index.js';
import FloatingTabBar from './FloatingTabBar.jsx';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <FloatingTabBar {...props} />;

export default function TabNavigator() {
  const { t } = useTranslation();
  usePushRegistration();
  usePushMessages();

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Today"
        component={TodayScreen}
        options={{ title: t('common.today'), icon: Sun }}
      />
      <Tabs.Screen
        name="AllChores"
        component={AllChoresScreen}
        options={{ title: t('chores.all'), icon: ListChecks }}
      />
      <Tabs.Screen
        name="Progress"
        component={ProgressScreen}
        options={{ title: t('progress.title'), icon: ChartColumn }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('settings.title'), icon: Settings }}
      />
    </Tabs.Navigator>
  );
}
