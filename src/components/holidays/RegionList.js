import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { findHolidaySource } from '../../services/holidays/holidayImport';
import OfflineNotice from '../calendar-sources/OfflineNotice';
import { formatYears } from '../calendar-sources/sourcePhrases';
import CardList from '../common/CardList';
import IconTile from '../common/IconTile';
import StackScreen from '../common/StackScreen';
import CountryFlag from './CountryFlag';
import DirectoryRow from './DirectoryRow';
import { openYearSelection } from './holidayRoutes';

export default function RegionList({ entry, sources }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { country, regionRequired } = entry;
  const nationwide = { code: null, name: t('holidays.nationwide') };
  const regions = regionRequired ? entry.regions : [nationwide, ...entry.regions];

  function renderRegion({ code, name }) {
    const source = findHolidaySource(sources, { country, region: code });
    return (
      <DirectoryRow
        leading={
          code === null ? (
            <CountryFlag alpha2={entry.alpha2} />
          ) : (
            <IconTile icon="location-outline" tone="green" />
          )
        }
        title={name}
        importNote={source && t('holidays.importedYears', { years: formatYears(source.years) })}
        onPress={() => openYearSelection(country, code)}
      />
    );
  }

  return (
    <StackScreen title={entry.name} isScrollable={false}>
      <CardList
        sections={[{ key: 'regions', title: t('holidays.chooseRegion'), data: regions }]}
        keyExtractor={(region) => region.name}
        renderRow={renderRegion}
        ListHeaderComponent={OfflineNotice}
        bottomInset={insets.bottom}
      />
    </StackScreen>
  );
}
