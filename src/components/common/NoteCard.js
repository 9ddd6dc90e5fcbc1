import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';
import Card from './Card';

export default function NoteCard({ label, text }) {
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACING.page },
});
