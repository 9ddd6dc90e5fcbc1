import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';

/** The spinner is native, so it keeps turning while JavaScript parses a feed. */
export default function ProgressCard({ message, onCancel }) {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(message);
  return (
    <Card style={styles.card}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={message} />
      <AppText variant="bodyStrong" align="center">
        {message}
      </AppText>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 20, paddingTop: 28 },
});
