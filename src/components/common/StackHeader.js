import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme/metrics';
import AppText from './AppText';
import IconButton from './IconButton';

/** `children` are the trailing buttons. An editor passes `isClosable` for a cross, not an arrow. */
export default function StackHeader({ title, isClosable = false, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isClosable ? 'close' : 'chevron-back'}
        label={t(isClosable ? 'common.close' : 'common.back')}
        onPress={() => router.back()}
      />
      <View style={styles.title}>
        {title && (
          <AppText
            variant="bodyStrong"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACING.page,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  actions: { minWidth: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
