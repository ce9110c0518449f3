import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppIcon from '../../../shared/components/AppIcon.jsx';
import IconDisc from '../../../shared/components/IconDisc.jsx';
import RequestError from '../../../shared/components/RequestError.jsx';
import ScrollScreen from '../../../shared/components/ScrollScreen.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import TextPair from '../../../shared/components/TextPair.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { useRequest } from '../../../shared/hooks/useRequest.js';
import { useServices } from '../../../shared/hooks/useServices.js';
import { selectAccount } from '../../auth/index.js';
import { selectUser } from '../../sync/index.js';
import CreateHouseholdSheet from '../components/CreateHouseholdSheet.jsx';
import JoinHouseholdSheet from '../components/JoinHouseholdSheet.jsx';
import PairingHeader from '../components/PairingHeader.jsx';
import { suggestDisplayName } from '../suggestDisplayName.js';

function ChoiceCard({ icon, title, detail, onPress }) {
  return (
    <Surface variant="row" label={title} accessibilityHint={detail} onPress={onPress}>
      <IconDisc icon={icon} size={48} />
      <TextPair title={title} detail={detail} />
      <AppIcon icon={ChevronRight} color="textFaint" />
    </Surface>
  );
}

/** `onInviteExpected(true)` asks for the code to be shown once the new household has loaded. */
export default function PairingScreen({ onInviteExpected, footer }) {
  const { t } = useTranslation();
  const { household } = useServices();
  const { deviceTimeZone } = useFormatters();
  const account = useSelector(selectAccount);
  const displayName = useSelector(selectUser)?.displayName ?? suggestDisplayName(account);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function createHousehold(names, { isInviteExpected }) {
    // Set before the call, because the listener can report the household before the call returns.
    onInviteExpected(isInviteExpected);
    return household.createHousehold({ ...names, timezone: deviceTimeZone });
  }

  function openJoinSheet() {
    onInviteExpected(false);
    setOpenSheet('join');
  }

  const skip = useRequest(() => {
    const names = {
      name: t('household.defaultName'),
      displayName: displayName || t('household.defaultDisplayName'),
    };
    return createHousehold(names, { isInviteExpected: false });
  });

  return (
    <ScrollScreen>
      <PairingHeader
        icon={HeartHandshake}
        title={t('household.pairingTitle')}
        message={t('household.pairingMessage')}
      />
      <ChoiceCard
        icon={House}
        title={t('household.create')}
        detail={t('household.createHelp')}
        onPress={() => setOpenSheet('create')}
      />
      <ChoiceCard
        icon={KeyRound}
        title={t('household.join')}
        detail={t('household.joinHelp')}
        onPress={openJoinSheet}
      />
      <RequestError error={skip.error} />
      <ActionButton
        label={t('household.skip')}
        variant="plain"
        isBusy={skip.isPending}
        onPress={skip.run}
      />
      {footer}
      {openSheet === 'create' && (
        <CreateHouseholdSheet
          displayName={displayName}
          onSubmit={(names) => createHousehold(names, { isInviteExpected: true })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'join' && (
        <JoinHouseholdSheet
          displayName={displayName}
          help={t('household.codeHelp')}
          onClose={closeSheet}
        />
      )}
    </ScrollScreen>
  );
}
