import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../dependencies';
import { createDateFormatter } from '../i18n/dateFormatter';
import { useToday } from './useToday';

const PreferencesContext = createContext(null);

/** Provides the settings of `profile`, with the device's values for those that follow it. */
export function PreferencesProvider({ profile, children }) {
  const { t } = useTranslation();
  const { getLocalePreferences } = useDependencies();
  const today = useToday();
  const { dateFormat, weekStart } = profile;

  const preferences = useMemo(() => {
    const device = getLocalePreferences();
    const dateOrder = dateFormat === 'system' ? device.dateOrder : dateFormat;
    const { uses24HourClock } = device;
    return {
      device,
      dateOrder,
      weekStart: weekStart ?? device.weekStart,
      dateFormatter: createDateFormatter({ t, dateOrder, uses24HourClock, today }),
    };
  }, [dateFormat, getLocalePreferences, t, today, weekStart]);

  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function usePreferences() {
  return useContext(PreferencesContext);
}

export function useDateFormatter() {
  return usePreferences().dateFormatter;
}
