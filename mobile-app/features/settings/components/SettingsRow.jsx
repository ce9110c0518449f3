import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from '../../../shared/components/AppIcon.jsx';
import IconDisc from '../../../shared/components/IconDisc.jsx';
import TextPair from '../../../shared/components/TextPair.jsx';
import Touchable from '../../../shared/components/Touchable.jsx';

/** Pressing the row opens `sheet` if it has one, or else calls `onPress` if it has that. */
export default function SettingsRow({ icon, tone, label, value, control, sheet, onPress }) {
  // Holds the component itself, so that an open sheet stays if `sheet` changes.
  const [OpenSheet, setOpenSheet] = useState(null);
  const handlePress = sheet ? () => setOpenSheet(() => sheet) : onPress;
  const content = (
    <>
      <IconDisc icon={icon} tone={tone} />
      <TextPair title={label} titleColor={tone} detail={value} />
    </>
  );

  if (!handlePress)
    return (
      <View style={styles.row}>
        {content}
        {control}
      </View>
    );
  return (
    <>
      <Touchable
        label={value ? `${label}, ${value}` : label}
        onPress={handlePress}
        style={styles.row}
      >
        {content}
        <AppIcon icon={ChevronRight} color="textFaint" />
      </Touchable>
      {OpenSheet && <OpenSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});
