import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatFieldError } from '../../i18n/phrases';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';

/** Puts `label` and an optional `note` above `children`, and the field `error` below. */
export default function Field({ label, note, error, children }) {
  const { t } = useTranslation();
  const errorMessage = error ? formatFieldError(t, error) : null;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="labelStrong" color="textMuted">
          {label}
        </AppText>
        {note && (
          <AppText variant="label" color="accent">
            {note}
          </AppText>
        )}
      </View>
      {children}
      {errorMessage && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="danger" />
          <AppText variant="caption" color="danger" style={styles.errorMessage}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: SPACING.textInset,
  },
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.textInset },
  errorMessage: { flex: 1 },
});
