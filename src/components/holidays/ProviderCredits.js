import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { PROVIDER_CREDITS } from '../../services/holidays/providerCredits';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';

/** Each row opens the provider's licence in the browser. */
export default function ProviderCredits({ providerKeys = Object.keys(PROVIDER_CREDITS), style }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.credits, style]}>
      <SectionHeading title={t('holidays.credits')} />
      <RowGroup>
        {providerKeys.map((providerKey) => {
          const { name, licenceName, licenceUrl } = PROVIDER_CREDITS[providerKey];
          return (
            <ListRow
              key={providerKey}
              role="link"
              title={name}
              details={[licenceName]}
              trailing={<Icon name="open-outline" size={18} color="textMuted" />}
              onPress={() => Linking.openURL(licenceUrl)}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { gap: 12 },
});
