import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Funnel from 'lucide-react-native/icons/funnel';
import { useTranslation } from 'react-i18next';

import StatusPanel from '../../../shared/components/StatusPanel.jsx';
import { NoChoresPanel } from '../../chores/index.js';
import Celebration from './Celebration.jsx';

export default function TodayEmptyPanel({ emptyState, onFilterChange }) {
  const { t } = useTranslation();
  const text = { title: t(`today.${emptyState}.title`), message: t(`today.${emptyState}.message`) };

  switch (emptyState) {
    case 'noChores':
      return <NoChoresPanel {...text} />;
    case 'allDone':
      return <StatusPanel {...text} illustration={<Celebration />} />;
    case 'filterEmpty':
      return (
        <StatusPanel
          {...text}
          icon={Funnel}
          action={{
            label: t('today.showEverything'),
            variant: 'tinted',
            onPress: () => onFilterChange('all'),
          }}
        />
      );
    case 'freeDay':
      return <StatusPanel {...text} icon={Coffee} />;
    default:
      return <StatusPanel {...text} icon={CalendarCheck} />;
  }
}
