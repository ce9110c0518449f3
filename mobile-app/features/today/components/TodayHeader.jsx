import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../shared/components/AppText.jsx';
import OptionGroup from '../../../shared/components/OptionGroup.jsx';
import { useFormatters } from '../../../shared/format/formatters.jsx';
import { SPACE } from '../../../shared/theme/tokens.js';
import { CoupleAvatars, HomeTimeNotice, selectPartner } from '../../household/index.js';
import DaySummary from './DaySummary.jsx';
import InviteButton from './InviteButton.jsx';

function TodayHeader({ today, hasChores, completions, remainingCount, filter, onFilterChange }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const partner = useSelector(selectPartner);
  const filterOptions = [
    { value: 'all', label: t('today.filter.all') },
    { value: 'mine', label: t('today.filter.mine') },
    { value: 'partner', label: t('today.filter.partner'), disabled: !partner },
  ];

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="detail" color="textSecondary">
            {formatLongDate(today)}
          </AppText>
          <AppText variant="display" headingLevel={1}>
            {t('common.today')}
          </AppText>
        </View>
        {!partner && <InviteButton />}
        <CoupleAvatars />
      </View>
      <HomeTimeNotice />
      {hasChores && (
        <>
          <DaySummary completions={completions} remainingCount={remainingCount} />
          <OptionGroup
            label={t('today.filter.label')}
            options={filterOptions}
            value={filter}
            onChange={onFilterChange}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  title: { flexGrow: 1, flexBasis: 120 },
});

export default memo(TodayHeader);
