import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import Notice from './Notice';

/** A question with a confirm and a cancel button. `children` go above the buttons. */
export default function DialogPanel({
  icon,
  title,
  message,
  failureMessage,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Card style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.text}>
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
          <AppText variant="value" align="center" role="heading" style={styles.title}>
            {title}
          </AppText>
          {message && (
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
          )}
        </View>
        {children}
        {failureMessage && <Notice tone="danger" message={failureMessage} />}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            disabled={!canConfirm}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '90%',
    maxWidth: 380,
    maxHeight: '94%',
    alignSelf: 'center',
    marginVertical: 'auto',
    borderRadius: RADII.gradientCard,
  },
  content: { gap: SPACING.page, padding: 20, paddingTop: 24 },
  text: { alignItems: 'center', gap: 6 },
  title: { alignSelf: 'stretch', marginTop: 8 },
  actions: { gap: 8 },
});
