import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import { useSignOut } from '../hooks/useSignOut.js';
import DeleteAccountSheet from './DeleteAccountSheet.jsx';

const LINK_PROPS = { variant: 'plain', tone: 'textFaint', isCompact: true };

/** Sign out and delete for a user without a household, who cannot reach Settings. */
export default function AccountLinks() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <View style={styles.links}>
      <ActionButton
        {...LINK_PROPS}
        label={t('settings.signOut')}
        isBusy={signOut.isPending}
        onPress={signOut.run}
      />
      <ActionButton
        {...LINK_PROPS}
        label={t('settings.delete')}
        onPress={() => setIsDeleteOpen(true)}
      />
      {isDeleteOpen && <DeleteAccountSheet onClose={() => setIsDeleteOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: 'auto' },
});
