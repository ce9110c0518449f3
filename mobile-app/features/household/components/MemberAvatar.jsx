import Users from 'lucide-react-native/icons/users';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppIcon from '../../../shared/components/AppIcon.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import { useColors } from '../../../shared/theme/appearance.jsx';
import { RADIUS } from '../../../shared/theme/tokens.js';
import { selectMemberById } from '../memberSelectors.js';

/** A member's initial on their color; any other id gets `fallbackIcon`. The parent labels it. */
function MemberAvatar({ userId, size = 28, fallbackIcon = Users }) {
  const colors = useColors();
  const member = useSelector((state) => selectMemberById(state, userId));
  const backgroundColor = colors[member?.color ?? 'eitherMember'];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      {member ? (
        <AppText
          variant="label"
          color={member.color === 'secondMember' ? 'onSecondMember' : 'onFill'}
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size }}
        >
          {member.initials}
        </AppText>
      ) : (
        <AppIcon icon={fallbackIcon} color="onFill" size={size * 0.54} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});

export default memo(MemberAvatar);
