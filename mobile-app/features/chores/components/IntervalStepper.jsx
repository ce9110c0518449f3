import { MAX_INTERVAL } from '@twomugs/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../shared/components/AppText.jsx';
import IconButton from '../../../shared/components/IconButton.jsx';
import LabeledField from '../../../shared/components/LabeledField.jsx';

export default function IntervalStepper({ repeat, interval, onChange }) {
  const { t } = useTranslation();
  return (
    <LabeledField label={t('chores.interval')}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          isTinted
          label={t('chores.decreaseInterval')}
          disabled={interval === 1}
          onPress={() => onChange(interval - 1)}
        />
        <AppText variant="bodyStrong" isCentered style={styles.value}>
          {t(`chores.every.${repeat}`, { count: interval })}
        </AppText>
        <IconButton
          icon={Plus}
          isTinted
          label={t('chores.increaseInterval')}
          disabled={interval === MAX_INTERVAL}
          onPress={() => onChange(interval + 1)}
        />
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
