import PartyPopper from 'lucide-react-native/icons/party-popper';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import ScrollScreen from '../../../shared/components/ScrollScreen.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import InviteCode from '../components/InviteCode.jsx';
import PairingHeader from '../components/PairingHeader.jsx';
import { selectPartner } from '../memberSelectors.js';

export default function InviteScreen({ onContinue }) {
  const { t } = useTranslation();
  const partner = useSelector(selectPartner);

  return (
    <ScrollScreen>
      {partner ? (
        <PairingHeader
          icon={PartyPopper}
          title={t('household.pairedTitle', { name: partner.name })}
          message={t('household.pairedMessage')}
        />
      ) : (
        <>
          <PairingHeader
            icon={UserPlus}
            title={t('household.invite')}
            message={t('household.inviteHelp')}
          />
          <Surface>
            <InviteCode />
          </Surface>
        </>
      )}
      <ActionButton
        label={t('household.continue')}
        variant={partner ? 'filled' : 'tinted'}
        onPress={onContinue}
      />
    </ScrollScreen>
  );
}
