import { useTranslation } from 'react-i18next';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import ButtonRow from '../../../shared/components/ButtonRow.jsx';
import Sheet from '../../../shared/components/Sheet.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import { useSyncEngine } from '../hooks/useSyncEngine.js';

export default function RejectedChangesSheet({ changes, onClose }) {
  const { t } = useTranslation();
  const engine = useSyncEngine();

  function resolveChange(handleChange, id) {
    handleChange(id);
    if (changes.length === 1) onClose();
  }

  return (
    <Sheet title={t('sync.rejectedTitle')} onClose={onClose}>
      <AppText color="textSecondary">{t('sync.rejectedHelp')}</AppText>
      {changes.map(({ id, action, title }) => (
        <Surface key={id}>
          <AppText variant="bodyStrong">{t(`sync.change.${action}`, { title })}</AppText>
          <ButtonRow>
            <ActionButton
              label={t('common.retry')}
              variant="tinted"
              isCompact
              onPress={() => resolveChange(engine.retryChange, id)}
            />
            <ActionButton
              label={t('common.discard')}
              variant="tinted"
              tone="danger"
              isCompact
              onPress={() => resolveChange(engine.discardChange, id)}
            />
          </ButtonRow>
        </Surface>
      ))}
    </Sheet>
  );
}
