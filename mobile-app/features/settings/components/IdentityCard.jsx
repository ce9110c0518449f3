import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Surface from '../../../shared/components/Surface.jsx';
import TextPair from '../../../shared/components/TextPair.jsx';
import { selectAccount } from '../../auth/index.js';
import { MemberAvatar } from '../../household/index.js';
import { selectUser } from '../../sync/index.js';

export default function IdentityCard() {
  const { id, email } = useSelector(selectAccount);
  const { displayName } = useSelector(selectUser);
  return (
    <Surface style={styles.card}>
      <MemberAvatar userId={id} size={56} />
      <TextPair titleVariant="heading" title={displayName} detail={email} />
    </Surface>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
