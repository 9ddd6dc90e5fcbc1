import { router } from 'expo-router';

/** A null `region` stands for the whole country. */
export function openYearSelection(country, region) {
  router.navigate({
    pathname: '/calendar-sources/holiday-directory/[country]/years',
    params: region === null ? { country } : { country, region },
  });
}

export function openCountry({ country, regions }) {
  if (regions.length === 0) openYearSelection(country, null);
  else
    router.navigate({
      pathname: '/calendar-sources/holiday-directory/[country]',
      params: { country },
    });
}
