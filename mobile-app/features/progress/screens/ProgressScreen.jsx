import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../shared/components/AppText.jsx';
import LoadingRows from '../../../shared/components/LoadingRows.jsx';
import OptionGroup from '../../../shared/components/OptionGroup.jsx';
import ScrollScreen from '../../../shared/components/ScrollScreen.jsx';
import StatusPanel from '../../../shared/components/StatusPanel.jsx';
import { ListenerNotice, selectIsOffline } from '../../sync/index.js';
import ProgressFigures from '../components/ProgressFigures.jsx';
import { useProgress } from '../hooks/useProgress.js';

const WEEK_COUNTS = [4, 12];

export default function ProgressScreen() {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const [weekCount, setWeekCount] = useState(WEEK_COUNTS[0]);
  const { listener, ...figures } = useProgress(weekCount);

  function renderContent() {
    if (listener.hasFailed) return null;
    if (!listener.isLoaded && !isOffline) return <LoadingRows />;
    if (figures.members.some(({ totalCount }) => totalCount > 0))
      return <ProgressFigures {...figures} />;
    return (
      <StatusPanel
        icon={ChartColumn}
        title={t('progress.empty')}
        message={t('progress.emptyHelp')}
      />
    );
  }

  return (
    <ScrollScreen>
      <AppText variant="display" headingLevel={1}>
        {t('progress.title')}
      </AppText>
      <OptionGroup
        label={t('progress.period')}
        options={WEEK_COUNTS.map((count) => ({
          value: count,
          label: t('progress.weeks', { count }),
        }))}
        value={weekCount}
        onChange={setWeekCount}
      />
      <ListenerNotice listener={listener} offlineMessage={t('progress.offline')} />
      {renderContent()}
    </ScrollScreen>
  );
}
