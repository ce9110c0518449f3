import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import ListScreen from '../../../shared/components/ListScreen.jsx';
import LoadingRows from '../../../shared/components/LoadingRows.jsx';
import OptionGroup from '../../../shared/components/OptionGroup.jsx';
import StatusPanel from '../../../shared/components/StatusPanel.jsx';
import { SPACE } from '../../../shared/theme/tokens.js';
import { useHouseholdClock } from '../../household/index.js';
import {
  selectHasFinishedChores,
  selectHasLoadedChores,
  useFinishedChores,
} from '../../sync/index.js';
import { selectChoresByTitle } from '../choreSelectors.js';
import ChoreListRow from '../components/ChoreListRow.jsx';
import FinishedGroupHeader from '../components/FinishedGroupHeader.jsx';
import NoChoresPanel from '../components/NoChoresPanel.jsx';
import { useChoreNavigation } from '../hooks/useChoreNavigation.js';

const SEGMENTS = ['active', 'paused'];
const FINISHED_PAGE_SIZE = 50;

const createChoreItem = (chore) => ({ type: 'chore', key: chore.id, chore });
const createSingleItem = (type) => ({ type, key: type });

export default function AllChoresScreen() {
  const { t } = useTranslation();
  const { today } = useHouseholdClock();
  const { openChore } = useChoreNavigation();
  const sortedChores = useSelector(selectChoresByTitle);
  const hasLoadedChores = useSelector(selectHasLoadedChores);
  const hasFinishedChores = useSelector(selectHasFinishedChores);
  const [segment, setSegment] = useState('active');
  const [finishedLimit, setFinishedLimit] = useState(0);
  const finished = useFinishedChores(finishedLimit);
  const isExpanded = finishedLimit > 0;

  const items = sortedChores.filter(({ status }) => status === segment).map(createChoreItem);
  if (items.length === 0)
    items.push(createSingleItem(hasLoadedChores ? `${segment}Empty` : 'loading'));
  if (segment === 'active' && hasFinishedChores) {
    items.push(createSingleItem('finishedHeader'), ...finished.chores.map(createChoreItem));
    if (isExpanded && finished.chores.length === finishedLimit)
      items.push(createSingleItem('showMore'));
  }

  function renderItem({ item }) {
    switch (item.type) {
      case 'chore':
        return <ChoreListRow chore={item.chore} today={today} onOpen={openChore} />;
      case 'finishedHeader':
        return (
          <FinishedGroupHeader
            isExpanded={isExpanded}
            listener={finished.listener}
            onToggle={() => setFinishedLimit(isExpanded ? 0 : FINISHED_PAGE_SIZE)}
          />
        );
      case 'showMore':
        return (
          <ActionButton
            label={t('chores.showMore')}
            variant="plain"
            onPress={() => setFinishedLimit(finishedLimit + FINISHED_PAGE_SIZE)}
          />
        );
      case 'activeEmpty':
        return <NoChoresPanel title={t('chores.noActive')} />;
      case 'pausedEmpty':
        return (
          <StatusPanel
            icon={Pause}
            title={t('chores.noPaused')}
            message={t('chores.noPausedHelp')}
          />
        );
      default:
        return <LoadingRows />;
    }
  }

  const header = (
    <View style={styles.header}>
      <AppText variant="display" headingLevel={1}>
        {t('chores.all')}
      </AppText>
      <OptionGroup
        label={t('chores.status')}
        options={SEGMENTS.map((value) => ({ value, label: t(`chores.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </View>
  );

  return <ListScreen data={items} renderItem={renderItem} ListHeaderComponent={header} />;
}

const styles = StyleSheet.create({ header: { gap: SPACE.md, paddingBottom: SPACE.md } });
