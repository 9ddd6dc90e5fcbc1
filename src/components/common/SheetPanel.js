import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import AppText from './AppText';
import IconButton from './IconButton';

export default function SheetPanel({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.page },
      ]}
    >
      <View style={styles.header}>
        <AppText variant="value" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView style={styles.body} contentContainerStyle={styles.bodyContent}>
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '92%',
    marginTop: 'auto',
    gap: SPACING.cardGap,
    padding: SPACING.page,
    borderTopLeftRadius: RADII.gradientCard,
    borderTopRightRadius: RADII.gradientCard,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1, paddingLeft: 8 },
  body: { flexGrow: 0 },
  bodyContent: { gap: SPACING.cardGap },
});
