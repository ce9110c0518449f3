import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import StatusPanel from '../../../shared/components/StatusPanel.jsx';
import { useChoreNavigation } from '../hooks/useChoreNavigation.js';

/** An empty list whose next step is a new chore. */
export default function NoChoresPanel({ title, message }) {
  const { t } = useTranslation();
  const { openNewChore } = useChoreNavigation();
  return (
    <StatusPanel
      icon={ListChecks}
      title={title}
      message={message}
      action={{ label: t('chores.addFromEmpty'), icon: Plus, onPress: openNewChore }}
    />
  );
}
