import { getZonedDate, getZonedTime } from '@twomugs/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import ButtonRow from '../../../shared/components/ButtonRow.jsx';
import Notice from '../../../shared/components/Notice.jsx';
import RequestError from '../../../shared/components/RequestError.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { useNow } from '../../../shared/hooks/useNow.js';
import { useRequest } from '../../../shared/hooks/useRequest.js';
import { useServices } from '../../../shared/hooks/useServices.js';
import { shareText } from '../../../shared/services/shareText.js';
import { useColors } from '../../../shared/theme/appearance.jsx';
import { RADIUS, SPACE } from '../../../shared/theme/tokens.js';
import { selectHousehold } from '../../sync/index.js';

/** The current code with its expiry, and Share, Copy and Regenerate. */
export default function InviteCode() {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const { formatDate, formatTime } = useFormatters();
  const { inviteCode, inviteExpiresAt, timezone } = useSelector(selectHousehold);
  const regeneration = useRequest(useServices().household.regenerateInvite);
  const [copiedCode, setCopiedCode] = useState(null);
  const isValid = inviteCode !== null && inviteExpiresAt >= now;

  async function shareCode() {
    const { wasCopied } = await shareText(t('household.shareMessage', { code: inviteCode }));
    if (wasCopied) setCopiedCode(inviteCode);
  }

  async function copyCode() {
    if (await setStringAsync(inviteCode)) setCopiedCode(inviteCode);
  }

  function describeExpiry() {
    const date = formatDate(getZonedDate(inviteExpiresAt, timezone), getZonedDate(now, timezone));
    return t('household.codeValidUntil', {
      date,
      time: formatTime(getZonedTime(inviteExpiresAt, timezone)),
    });
  }

  return (
    <>
      <View style={[styles.codeBox, { backgroundColor: colors.brandTint }]}>
        {isValid && (
          <AppText
            variant="display"
            color="brand"
            isCentered
            selectable
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          >
            {inviteCode}
          </AppText>
        )}
        <AppText variant="detail" color="textSecondary" isCentered>
          {isValid ? describeExpiry() : t('household.noValidCode')}
        </AppText>
      </View>
      {isValid && copiedCode === inviteCode && (
        <Notice tone="success" message={t('household.codeCopied')} />
      )}
      <RequestError error={regeneration.error} />
      <ButtonRow>
        {isValid && (
          <ActionButton label={t('household.share')} icon={Share2} isCompact onPress={shareCode} />
        )}
        {isValid && (
          <ActionButton
            label={t('household.copy')}
            icon={Copy}
            variant="tinted"
            isCompact
            onPress={copyCode}
          />
        )}
        <ActionButton
          label={t('household.regenerate')}
          icon={RefreshCw}
          variant="tinted"
          isCompact
          isBusy={regeneration.isPending}
          onPress={regeneration.run}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  codeBox: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.control },
  code: { letterSpacing: 8, paddingLeft: 8 },
});
