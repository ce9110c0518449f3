import { planCatchUp } from '@twomugs/domain';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import Sheet from '../../../shared/components/Sheet.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import TextPair from '../../../shared/components/TextPair.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { useChoreActions } from '../../chores/index.js';

const MAX_LISTED_CHORES = 40;

export default function CatchUpSheet({ chores, today, onClose }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { catchUpChores } = useChoreActions();
  const plans = chores.map((chore) => ({ chore, ...planCatchUp(chore, today) }));
  const totalSkippedCount = plans.reduce((sum, { skippedCount }) => sum + skippedCount, 0);

  function confirmCatchUp() {
    onClose();
    catchUpChores(chores);
  }

  return (
    <Sheet
      title={t('today.catchUpTitle')}
      onClose={onClose}
      footer={
        <ActionButton
          label={t('today.catchUpConfirm', { count: totalSkippedCount })}
          onPress={confirmCatchUp}
        />
      }
    >
      <AppText color="textSecondary">{t('today.catchUpMessage')}</AppText>
      {plans.slice(0, MAX_LISTED_CHORES).map(({ chore, skippedCount, nextDue }) => (
        <Surface key={chore.id} variant="row">
          <TextPair
            title={chore.title}
            detail={t('today.catchUpPlan', {
              count: skippedCount,
              date: formatRelativeDate(nextDue, today),
            })}
          />
        </Surface>
      ))}
      {plans.length > MAX_LISTED_CHORES && (
        <AppText color="textSecondary">
          {t('today.andMore', { count: plans.length - MAX_LISTED_CHORES })}
        </AppText>
      )}
    </Sheet>
  );
}
