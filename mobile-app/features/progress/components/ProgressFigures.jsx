import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../shared/components/AppText.jsx';
import IconDisc from '../../../shared/components/IconDisc.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import TextPair from '../../../shared/components/TextPair.jsx';
import { SPACE } from '../../../shared/theme/tokens.js';
import { MemberAvatar } from '../../household/index.js';
import WeeklyChart from './WeeklyChart.jsx';

function MemberName({ member }) {
  return (
    <View style={styles.member}>
      <MemberAvatar userId={member.id} size={22} />
      <AppText variant="label" style={styles.name}>
        {member.name}
      </AppText>
    </View>
  );
}

function OnTimeTile({ member }) {
  const { t } = useTranslation();
  const { name, onTimeRate } = member;
  const rate = onTimeRate === null ? '–' : `${Math.round(100 * onTimeRate)}%`;
  const spokenLabel =
    onTimeRate === null ? t('progress.noRate', { name }) : t('progress.rate', { name, rate });

  return (
    <Surface accessible role="group" aria-label={spokenLabel} style={styles.tile}>
      <MemberName member={member} />
      <View>
        <AppText variant="display">{rate}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('progress.onTimeRate')}
        </AppText>
      </View>
    </Surface>
  );
}

export default function ProgressFigures({ weekStarts, members, streakDays }) {
  const { t } = useTranslation();
  return (
    <>
      <Surface style={styles.streak}>
        <IconDisc icon={Flame} size={48} />
        <TextPair
          titleVariant="heading"
          title={t('progress.streak', { count: streakDays })}
          detail={streakDays > 0 ? t('progress.streakHelp') : t('progress.noStreakHelp')}
        />
      </Surface>
      <Surface>
        <AppText variant="heading" headingLevel={2}>
          {t('progress.chartTitle')}
        </AppText>
        <WeeklyChart weekStarts={weekStarts} members={members} />
        <View style={styles.row}>
          {members.map((member) => (
            <MemberName key={member.id} member={member} />
          ))}
        </View>
      </Surface>
      <View style={styles.row}>
        {members.map((member) => (
          <OnTimeTile key={member.id} member={member} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  streak: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.md },
  member: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flexShrink: 1 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
