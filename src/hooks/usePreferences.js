import isEqual from 'lodash/isEqual';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDependencies } from '../dependencies';
import { createDateFormatter } from '../i18n/dateFormatter';
import { resolveDateOrder } from '../services/profile';
import { useToday } from './useToday';

const PreferencesContext = createContext(null);

/** Returns the system's locale settings, which the user can change while the app is suspended. */
function useDevicePreferences() {
  const { getLocalePreferences } = useDependencies();
  const [device, setDevice] = useState(getLocalePreferences);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const current = getLocalePreferences();
      setDevice((previous) => (isEqual(previous, current) ? previous : current));
    });
    return () => subscription.remove();
  }, [getLocalePreferences]);

  return device;
}

/** Provides the settings of `profile`, with the device's values for those that follow it. */
export function PreferencesProvider({ profile, children }) {
  const { t } = useTranslation();
  const device = useDevicePreferences();
  const today = useToday();
  const { dateFormat, weekStart } = profile;

  const preferences = useMemo(() => {
    const dateOrder = resolveDateOrder(dateFormat, device);
    const { uses24HourClock } = device;
    return {
      device,
      dateOrder,
      weekStart: weekStart ?? device.weekStart,
      dateFormatter: createDateFormatter({ t, dateOrder, uses24HourClock, today }),
    };
  }, [dateFormat, device, t, today, weekStart]);

  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function usePreferences() {
  return useContext(PreferencesContext);
}

export function useDateFormatter() {
  return usePreferences().dateFormatter;
}
