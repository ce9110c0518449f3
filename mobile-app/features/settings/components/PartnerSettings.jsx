import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../../shared/theme/tokens.js';
import { InviteCode, selectPartner } from '../../household/index.js';
import JoinWhileSoloSheet from './JoinWhileSoloSheet.jsx';
import SettingsGroup from './SettingsGroup.jsx';
import SettingsRow from './SettingsRow.jsx';

export default function PartnerSettings() {
  const { t } = useTranslation();
  const partner = useSelector(selectPartner);

  if (partner) {
    return (
      <SettingsGroup title={t('household.partner')}>
        <SettingsRow
          icon={HeartHandshake}
          label={t('settings.pairedWith', { name: partner.name })}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={t('household.partner')}>
      <View style={styles.invite}>
        <SettingsRow icon={UserPlus} label={t('household.inviteCode')} value={t('settings.solo')} />
        <InviteCode />
      </View>
      <SettingsRow icon={KeyRound} label={t('household.join')} sheet={JoinWhileSoloSheet} />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ invite: { gap: SPACE.sm, paddingBottom: SPACE.md } });
