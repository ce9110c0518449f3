import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import IconButton from '../../../shared/components/IconButton.jsx';
import LoadingRows from '../../../shared/components/LoadingRows.jsx';
import ScrollScreen from '../../../shared/components/ScrollScreen.jsx';
import StatusPanel from '../../../shared/components/StatusPanel.jsx';
import TopBar from '../../../shared/components/TopBar.jsx';
import { ListenerNotice, useChore } from '../../sync/index.js';
import ChoreDetails from '../components/ChoreDetails.jsx';

export default function ChoreDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { choreId } = route.params;
  const { chore, listener } = useChore(choreId);

  return (
    <>
      <TopBar>
        <IconButton
          icon={ChevronLeft}
          isTinted
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        {chore && (
          <ActionButton
            label={t('chores.edit')}
            icon={Pencil}
            variant="tinted"
            isCompact
            onPress={() => navigation.navigate('ChoreEditor', { choreId })}
          />
        )}
      </TopBar>
      <ScrollScreen>
        {chore && <ChoreDetails chore={chore} onDeleted={navigation.goBack} />}
        {chore === null && (
          <StatusPanel
            icon={Trash}
            title={t('chores.deletedTitle')}
            message={t('chores.deletedMessage')}
            action={{ label: t('chores.returnToList'), onPress: navigation.goBack }}
          />
        )}
        {chore === undefined && (
          <>
            <ListenerNotice listener={listener} offlineMessage={t('chores.detailOffline')} />
            <LoadingRows />
          </>
        )}
      </ScrollScreen>
    </>
  );
}
