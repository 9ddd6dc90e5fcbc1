import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { SPACING } from '../../theme/metrics';
import IconButton from './IconButton';
import Screen from './Screen';
import SearchField from './SearchField';
import TabHeader from './TabHeader';

/** A tab around a list, whose header opens the `search` from `useSearch`. */
export default function SearchableTabScreen({ title, subtitle, searchLabel, search, children }) {
  const { t } = useTranslation();
  const isOpen = search.query !== null;
  useAndroidBack(isOpen, () => search.setQuery(null));

  const header = (
    <>
      <TabHeader title={title} subtitle={subtitle}>
        <IconButton
          icon={isOpen ? 'close' : 'search-outline'}
          label={isOpen ? t('common.closeSearch') : searchLabel}
          onPress={() => search.setQuery(isOpen ? null : '')}
        />
      </TabHeader>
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
    </>
  );

  return (
    <Screen hasTabBar isScrollable={false} header={header}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.page, paddingTop: 2, paddingBottom: 8 },
});
