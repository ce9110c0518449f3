import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import Sheet from '../../../shared/components/Sheet.jsx';
import { InviteCode } from '../../household/index.js';

export default function InviteButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton
        label={t('today.invite')}
        spokenLabel={t('household.invite')}
        icon={UserPlus}
        variant="tinted"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('household.invite')} onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">{t('household.inviteHelp')}</AppText>
          <InviteCode />
        </Sheet>
      )}
    </>
  );
}
