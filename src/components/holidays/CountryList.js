import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshDirectory } from '../../hooks/useHolidayDirectory';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePreferences } from '../../hooks/usePreferences';
import { useSearch } from '../../hooks/useSearch';
import { SPACING } from '../../theme/metrics';
import OfflineNotice from '../calendar-sources/OfflineNotice';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import SearchField from '../common/SearchField';
import StackScreen from '../common/StackScreen';
import CountryFlag from './CountryFlag';
import DirectoryRow from './DirectoryRow';
import { openCountry } from './holidayRoutes';
import ProviderCredits from './ProviderCredits';

// Names that people search for and that are neither the listed name nor an ISO code.
const SEARCH_ALIASES = {
  gbr: 'UK Great Britain England Wales Scotland Northern Ireland',
  nld: 'Holland',
};

function getCountrySearchText({ name, country, alpha2 }) {
  return [name, country, alpha2, SEARCH_ALIASES[country]].join(' ');
}

function RefreshStatus({ mutation }) {
  const { t } = useTranslation();
  if (mutation.isPending)
    return <Notice tone="accent" icon="refresh" message={t('sources.refreshing')} />;
  if (mutation.isError) return <Notice tone="danger" message={t('holidays.refreshFailed')} />;
  return (
    mutation.isSuccess && (
      <Notice tone="green" icon="checkmark-circle-outline" message={t('holidays.refreshed')} />
    )
  );
}

export default function CountryList({ entries, sources, profile }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const { regionCode } = usePreferences().device;
  const refreshDirectory = useRefreshDirectory();
  const search = useSearch(entries, getCountrySearchText);

  const suggestedEntry =
    entries.find((entry) => entry.country === profile.lastCountry) ??
    entries.find((entry) => regionCode !== null && entry.alpha2 === regionCode);
  const sections = [
    {
      key: 'suggested',
      title: t('holidays.suggested'),
      data: suggestedEntry && !search.isActive ? [suggestedEntry] : [],
    },
    { key: 'all', title: t('holidays.countries'), data: search.results },
  ];

  function renderCountry(entry) {
    const regionCount = entry.regions.length;
    const isImported = sources.some((source) => source.country === entry.country);
    return (
      <DirectoryRow
        leading={<CountryFlag alpha2={entry.alpha2} />}
        title={entry.name}
        detail={
          regionCount > 0
            ? t('holidays.regionCount', { count: regionCount })
            : t('holidays.nationwide')
        }
        importNote={isImported ? t('holidays.imported') : null}
        onPress={() => openCountry(entry)}
      />
    );
  }

  return (
    <StackScreen
      title={t('holidays.title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="refresh"
          label={t('holidays.refresh')}
          disabled={isOffline || refreshDirectory.isPending}
          onPress={() => refreshDirectory.mutate()}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField
          label={t('holidays.search')}
          value={search.query ?? ''}
          onChangeText={search.setQuery}
        />
        <OfflineNotice />
        <RefreshStatus mutation={refreshDirectory} />
      </View>
      <CardList
        sections={sections.filter((section) => section.data.length > 0)}
        keyExtractor={(entry) => entry.country}
        renderRow={renderCountry}
        emptyState={
          <EmptyState
            tiles={[{ icon: 'globe-outline', tone: 'accent' }]}
            title={t('holidays.noResultsTitle')}
            message={t('holidays.noResultsMessage')}
            actions={[{ label: t('common.clearSearch'), onPress: () => search.setQuery('') }]}
          />
        }
        ListFooterComponent={<ProviderCredits style={styles.credits} />}
        bottomInset={insets.bottom}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SPACING.page, paddingVertical: 4 },
  credits: { marginTop: SPACING.cardGap },
});
