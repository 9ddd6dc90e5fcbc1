import { router } from 'expo-router';
import range from 'lodash/range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAbortSignal } from '../../hooks/useAbortSignal';
import { useImportHolidays } from '../../hooks/useCalendarSources';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { findHolidaySource, findRegion } from '../../services/holidays/holidayImport';
import { getYearOptions } from '../../services/holidays/holidayYears';
import ImportWarnings from '../calendar-sources/ImportWarnings';
import OfflineNotice from '../calendar-sources/OfflineNotice';
import {
  formatImportError,
  formatYears,
  listImportWarnings,
} from '../calendar-sources/sourcePhrases';
import AppText from '../common/AppText';
import Button from '../common/Button';
import GradientBadge from '../common/GradientBadge';
import GradientCard, { GradientOverline } from '../common/GradientCard';
import Notice from '../common/Notice';
import ProgressCard from '../common/ProgressCard';
import StackScreen from '../common/StackScreen';
import ProviderCredits from './ProviderCredits';
import YearRangeField from './YearRangeField';

function openSources() {
  router.dismissTo('/calendar-sources');
}

function SelectionCard({ entry, region, source }) {
  const { t } = useTranslation();
  const regionName = findRegion(entry, region)?.name;
  return (
    <GradientCard accessible style={styles.card}>
      <GradientOverline>{t('sources.kinds.holiday')}</GradientOverline>
      <AppText variant="title" color="onGradient">
        {regionName ?? entry.name}
      </AppText>
      <AppText color="onGradientMuted">
        {regionName ? entry.name : t('holidays.nationwide')}
      </AppText>
      {source && (
        <GradientBadge
          icon="checkmark-circle"
          label={t('holidays.importedYears', { years: formatYears(source.years) })}
          style={styles.badge}
        />
      )}
    </GradientCard>
  );
}

export default function HolidayImportForm({ entry, region, sources }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const importHolidays = useImportHolidays();
  const updateProfile = useUpdateProfile();
  const { createSignal, abortRequest } = useAbortSignal();
  const { selectableYears, defaultYears } = getYearOptions(entry, useToday());
  const [yearRange, setYearRange] = useState({
    firstYear: defaultYears[0],
    lastYear: defaultYears.at(-1),
  });

  const { country } = entry;
  const years = range(yearRange.firstYear, yearRange.lastYear + 1);
  const { data: result, error, isPending } = importHolidays;
  const isPartlyImported = Boolean(result) && listImportWarnings(t, result).length > 0;
  const errorMessage = error && formatImportError(t, error);

  function handleImported(importResult) {
    updateProfile.mutate({ lastCountry: country });
    if (listImportWarnings(t, importResult).length === 0) openSources();
  }

  function handleImport() {
    const selection = { country, region, years };
    importHolidays.mutate({ selection, signal: createSignal() }, { onSuccess: handleImported });
  }

  function handleChangeYears(nextRange) {
    importHolidays.reset();
    setYearRange(nextRange);
  }

  const footer = isPartlyImported ? (
    <>
      <ImportWarnings result={result} />
      <Notice tone="green" icon="checkmark-circle-outline" message={t('holidays.partlyImported')} />
      <Button label={t('common.done')} onPress={openSources} />
    </>
  ) : (
    <>
      <OfflineNotice />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t('holidays.import', { years: formatYears(years) })}
        disabled={isOffline || isPending}
        onPress={handleImport}
      />
    </>
  );

  return (
    <StackScreen title={t('holidays.yearsTitle')} footer={footer}>
      <SelectionCard
        entry={entry}
        region={region}
        source={findHolidaySource(sources, { country, region })}
      />
      {isPending ? (
        <ProgressCard message={t('holidays.importing')} onCancel={abortRequest} />
      ) : (
        <YearRangeField
          selectableYears={selectableYears}
          value={yearRange}
          onChange={handleChangeYears}
        />
      )}
      <ProviderCredits providerKeys={[entry.providerKey]} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 8 },
});
