import { MAX_ACTIVE_CHORES } from '@twomugs/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import ConfirmSheet from '../../../shared/components/ConfirmSheet.jsx';
import Notice from '../../../shared/components/Notice.jsx';
import ScrollScreen from '../../../shared/components/ScrollScreen.jsx';
import TopBar from '../../../shared/components/TopBar.jsx';
import { useServices } from '../../../shared/hooks/useServices.js';
import { useHouseholdClock } from '../../household/index.js';
import { selectChoreById } from '../../sync/index.js';
import { selectIsAtChoreLimit } from '../choreSelectors.js';
import BasicsFields from '../components/BasicsFields.jsx';
import DueFields from '../components/DueFields.jsx';
import ExtrasFields from '../components/ExtrasFields.jsx';
import RepeatFields from '../components/RepeatFields.jsx';
import SchedulePreview from '../components/SchedulePreview.jsx';
import { useChoreActions } from '../hooks/useChoreActions.js';
import { useChoreForm } from '../hooks/useChoreForm.js';
import { useDiscardGuard } from '../hooks/useDiscardGuard.js';

export default function ChoreEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { toasts } = useServices();
  const { today } = useHouseholdClock();
  const { createChore, editChore } = useChoreActions();
  const storedChore = useSelector((state) => selectChoreById(state, route.params?.choreId));
  const isAtLimit = useSelector(selectIsAtChoreLimit);
  const [originalChore] = useState(storedChore);
  const { form, values, setField, preview } = useChoreForm({ originalChore, storedChore, today });
  const { isDirty } = form.formState;
  const guard = useDiscardGuard(isDirty);

  const isDeleted = storedChore === null;
  const exceedsLimit =
    isAtLimit && preview?.status === 'active' && storedChore?.status !== 'active';
  const fieldProps = { control: form.control, values, setField };

  function saveChore(validValues) {
    if (!originalChore || isDeleted) createChore(validValues);
    // An untouched form would overwrite what the partner changed meanwhile.
    else if (isDirty) editChore(originalChore, validValues);
  }

  // The form focuses an invalid text field itself; any other may be scrolled out of view.
  function reportErrors(errors) {
    if (errors.title || errors.notes) return;
    toasts.show({ id: 'invalidChore', tone: 'danger', message: t('chores.invalidSchedule') });
  }

  const submitForm = form.handleSubmit(
    (validValues) => guard.saveAndLeave(() => saveChore(validValues)),
    reportErrors,
  );

  return (
    <>
      <TopBar>
        <ActionButton
          label={t('common.cancel')}
          variant="plain"
          isCompact
          onPress={navigation.goBack}
          style={styles.cancel}
        />
        <AppText variant="heading" headingLevel={1} isCentered style={styles.heading}>
          {originalChore ? t('chores.editTitle') : t('chores.newTitle')}
        </AppText>
        <ActionButton
          label={t('common.save')}
          isCompact
          disabled={exceedsLimit}
          onPress={submitForm}
        />
      </TopBar>
      <ScrollScreen>
        {exceedsLimit && (
          <Notice tone="danger" message={t('chores.limitReached', { max: MAX_ACTIVE_CHORES })} />
        )}
        {isDeleted && <Notice message={t('chores.deletedWhileEditing')} />}
        <BasicsFields {...fieldProps} isNew={!originalChore} />
        <DueFields {...fieldProps} today={today} />
        <RepeatFields {...fieldProps}>
          {preview && <SchedulePreview chore={preview} storedChore={storedChore} today={today} />}
        </RepeatFields>
        <ExtrasFields {...fieldProps} />
      </ScrollScreen>
      {guard.isConfirming && (
        <ConfirmSheet
          title={t('chores.discardTitle')}
          message={t('chores.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('chores.keepEditing')}
          onConfirm={guard.discardChanges}
          onClose={guard.keepEditing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cancel: { paddingLeft: 0 },
  heading: { flex: 1 },
});
