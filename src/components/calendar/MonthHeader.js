import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../dates/calendarDate';
import { usePreferences } from '../../hooks/usePreferences';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

export default function MonthHeader({ date, onShiftMonth }) {
  const { t } = useTranslation();
  const { weekStart, dateFormatter } = usePreferences();
  return (
    <>
      <View style={styles.titleLine}>
        <IconButton
          isPlain
          icon="chevron-back"
          color="accent"
          label={t('calendar.previousMonth')}
          onPress={() => onShiftMonth(-1)}
        />
        <AppText variant="heading" role="heading" align="center" style={styles.fill}>
          {dateFormatter.formatMonthAndYear(date)}
        </AppText>
        <IconButton
          isPlain
          icon="chevron-forward"
          color="accent"
          label={t('calendar.nextMonth')}
          onPress={() => onShiftMonth(1)}
        />
      </View>
      <View aria-hidden testID="weekday-names" style={styles.weekdays}>
        {times(DAYS_PER_WEEK, (index) => (
          <AppText
            key={index}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {dateFormatter.shortWeekdayNames[(weekStart + index) % DAYS_PER_WEEK]}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { flexDirection: 'row', marginBottom: 4 },
  fill: { flex: 1 },
});
