import { isTimeZone } from '@twomugs/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { InviteScreen, PairingScreen } from '../features/household/index.js';
import { AccountLinks, selectIsDeletingAccount } from '../features/settings/index.js';
import {
  selectHasLoadedUser,
  selectHousehold,
  selectTimeZone,
  selectUser,
  SyncBanners,
  SyncLifecycle,
} from '../features/sync/index.js';
import BusyScreen from './BusyScreen.jsx';
import HouseholdNavigator from './HouseholdNavigator.jsx';
import UnknownZoneScreen from './UnknownZoneScreen.jsx';

const SAFE_EDGES = ['top', 'left', 'right'];

const selectNeedsPairing = (state) => selectHasLoadedUser(state) && !selectUser(state)?.householdId;
const selectLoadedHouseholdId = (state) => selectHousehold(state)?.id;

function CurrentScreen() {
  const { t } = useTranslation();
  const isDeletingAccount = useSelector(selectIsDeletingAccount);
  const needsPairing = useSelector(selectNeedsPairing);
  const householdId = useSelector(selectLoadedHouseholdId);
  const timeZone = useSelector(selectTimeZone);
  const [isInviteExpected, setIsInviteExpected] = useState(false);

  if (isDeletingAccount) return <BusyScreen message={t('settings.deleting')} />;
  if (needsPairing)
    return <PairingScreen onInviteExpected={setIsInviteExpected} footer={<AccountLinks />} />;
  if (!householdId) return <BusyScreen message={t('common.loading')} />;
  if (!isTimeZone(timeZone)) return <UnknownZoneScreen timeZone={timeZone} />;
  if (isInviteExpected) return <InviteScreen onContinue={() => setIsInviteExpected(false)} />;
  return <HouseholdNavigator key={householdId} />;
}

export default function SignedInApp() {
  return (
    <SafeAreaView edges={SAFE_EDGES} style={styles.fill}>
      <SyncLifecycle />
      <SyncBanners />
      <CurrentScreen />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
