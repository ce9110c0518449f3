import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet } from 'react-native';

import StatusPanel from '../shared/components/StatusPanel.jsx';

export default function ProblemScreen(props) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusPanel icon={CircleAlert} tone="danger" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
