import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useColors } from '../../../shared/theme/appearance.jsx';
import { RADIUS } from '../../../shared/theme/tokens.js';
import { selectMembers } from '../memberSelectors.js';
import MemberAvatar from './MemberAvatar.jsx';

export default function CoupleAvatars() {
  const colors = useColors();
  const members = useSelector(selectMembers);

  return (
    <View
      accessible
      role="img"
      aria-label={members.map(({ name }) => name).join(' & ')}
      style={styles.couple}
    >
      {members.map(({ id }) => (
        <View key={id} style={[styles.rim, { borderColor: colors.page }]}>
          <MemberAvatar userId={id} size={38} />
        </View>
      ))}
    </View>
  );
}

const OVERLAP = 12;

const styles = StyleSheet.create({
  couple: { flexDirection: 'row', paddingLeft: OVERLAP },
  rim: { marginLeft: -OVERLAP, borderWidth: 3, borderRadius: RADIUS.pill },
});
