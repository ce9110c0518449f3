import { MAX_ACTIVE_CHORES } from '@twomugs/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import ButtonRow from '../../../shared/components/ButtonRow.jsx';
import ConfirmSheet from '../../../shared/components/ConfirmSheet.jsx';
import Notice from '../../../shared/components/Notice.jsx';
import { useDoubleTapGuard } from '../../../shared/hooks/useDoubleTapGuard.js';
import { SPACE } from '../../../shared/theme/tokens.js';
import { useHouseholdClock } from '../../household/index.js';
import { ChoreSyncLabel, selectChoreSyncStatus } from '../../sync/index.js';
import { selectIsAtChoreLimit } from '../choreSelectors.js';
import { useChoreActions } from '../hooks/useChoreActions.js';
import ChoreFacts from './ChoreFacts.jsx';
import ChoreHistory from './ChoreHistory.jsx';
import NextDueCard from './NextDueCard.jsx';

export default function ChoreDetails({ chore, onDeleted }) {
  const { t } = useTranslation();
  const { today } = useHouseholdClock();
  const actions = useChoreActions();
  const syncStatus = useSelector((state) => selectChoreSyncStatus(state, chore.id));
  const isAtLimit = useSelector(selectIsAtChoreLimit);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const isPaused = chore.status === 'paused';

  // Each action changes the layout, so a second tap could land on a different button.
  const { lockedKeys, runOnce } = useDoubleTapGuard();
  const runAction = (action, target) => runOnce(chore.id, () => action(target));

  function deleteChore() {
    onDeleted();
    actions.deleteChore(chore);
  }

  return (
    <View style={[styles.details, lockedKeys.length > 0 && styles.locked]}>
      <AppText variant="display" headingLevel={1} selectable>
        {chore.title}
      </AppText>
      <ChoreSyncLabel status={syncStatus} />
      <NextDueCard
        chore={chore}
        onComplete={() => runAction(actions.completeChore, chore)}
        onSkip={() => runAction(actions.skipChore, chore)}
        onCatchUp={() => runAction(actions.catchUpChores, [chore])}
      />
      <ChoreFacts chore={chore} today={today} />
      {isPaused && isAtLimit && (
        <Notice tone="danger" message={t('chores.limitReached', { max: MAX_ACTIVE_CHORES })} />
      )}
      <ButtonRow>
        {chore.status === 'active' && (
          <ActionButton
            label={t('chores.pause')}
            icon={Pause}
            variant="tinted"
            isCompact
            onPress={() => runAction(actions.pauseChore, chore)}
          />
        )}
        {isPaused && (
          <ActionButton
            label={t('chores.resume')}
            icon={Play}
            isCompact
            disabled={isAtLimit}
            onPress={() => runAction(actions.resumeChore, chore)}
          />
        )}
        <ActionButton
          label={t('chores.delete')}
          icon={Trash}
          variant="tinted"
          tone="danger"
          isCompact
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ButtonRow>
      <ChoreHistory
        chore={chore}
        today={today}
        onUndo={(completion) => runAction(actions.undoCompletion, completion)}
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('chores.deleteTitle')}
          message={t('chores.deleteMessage', { title: chore.title })}
          confirmLabel={t('chores.deleteConfirm')}
          onConfirm={deleteChore}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.md },
  locked: { pointerEvents: 'box-only' },
});
