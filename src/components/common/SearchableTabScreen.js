import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { SPACING } from '../../theme/metrics';
import IconButton from './IconButton';
import SearchField from './SearchField';
import TabScreen from './TabScreen';

/** A tab around a list, whose header opens the `search` from `useSearch`. */
export default function SearchableTabScreen({ title, subtitle, searchLabel, search, children }) {
  const { t } = useTranslation();
  const isOpen = search.query !== null;
  useAndroidBack(isOpen, () => search.setQuery(null));

  const toggleButton = (
    <IconButton
      icon={isOpen ? 'close' : 'search-outline'}
      label={isOpen ? t('common.closeSearch') : searchLabel}
      onPress={() => search.setQuery(isOpen ? null : '')}
    />
  );

  return (
    <TabScreen title={title} subtitle={subtitle} actions={toggleButton} isScrollable={false}>
      {isOpen && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={searchLabel}
            value={search.query}
            onChangeText={search.setQuery}
          />
        </View>
      )}
      {children}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.page, paddingTop: 2, paddingBottom: 8 },
});
