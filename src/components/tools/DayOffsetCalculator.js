import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getWeekday } from '../../dates/calendarDate';
import { readDateParts } from '../../dates/dateEntry';
import { findOffsetDate, readDayCount } from '../../dates/dayOffset';
import { getDateCountdown } from '../../dates/occurrence';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useToday, useTodayDateParts } from '../../hooks/useToday';
import { formatCountdown, formatWeeksAndDays } from '../../i18n/phrases';
import AppText from '../common/AppText';
import Button from '../common/Button';
import DateField from '../common/DateField';
import EmptyState from '../common/EmptyState';
import GradientCard, { GradientOverline } from '../common/GradientCard';
import RowGroup from '../common/RowGroup';
import SegmentedControl from '../common/SegmentedControl';
import StackScreen from '../common/StackScreen';
import TextField from '../common/TextField';
import ValueRow from '../common/ValueRow';
import ToolPrompt from './ToolPrompt';

// The result stays visible between the day count and the keyboard.
const RESULT_CARD_HEIGHT = 160;

function OffsetResult({ date, sign, dayCount }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate, weekdayNames } = useDateFormatter();

  if (date === null) {
    return (
      <EmptyState
        tiles={[{ icon: 'alert-circle-outline', tone: 'danger' }]}
        title={t('tools.addDays.outOfRangeTitle')}
        message={t('tools.addDays.outOfRangeMessage')}
      />
    );
  }
  return (
    <>
      <GradientCard accessible testID="offset-card">
        <GradientOverline>
          {t(sign > 0 ? 'tools.addDays.after' : 'tools.addDays.before', { count: dayCount })}
        </GradientOverline>
        <AppText variant="displaySmall" color="onGradient">
          {formatDate(date, 'plain')}
        </AppText>
        <AppText variant="heading" color="onGradientMuted">
          {weekdayNames[getWeekday(date)]}
        </AppText>
      </GradientCard>
      <RowGroup>
        <ValueRow label={t('tools.difference.inWeeks')} value={formatWeeksAndDays(t, dayCount)} />
        <ValueRow
          label={t('tools.addDays.fromToday')}
          value={formatCountdown(t, getDateCountdown(date, today))}
        />
      </RowGroup>
    </>
  );
}

export default function DayOffsetCalculator() {
  const { t } = useTranslation();
  const [startParts, setStartParts] = useTodayDateParts();
  const [sign, setSign] = useState(1);
  // Null until the user types, so that the screen does not open with an error.
  const [dayCountText, setDayCountText] = useState(null);

  const startDate = readDateParts(startParts).date;
  const { dayCount, error } = readDayCount(dayCountText ?? '');
  const isComplete = startDate !== null && dayCount !== null;
  const date = isComplete ? findOffsetDate(startDate, sign * dayCount) : null;

  const saveButton = date && (
    <Button
      label={t('tools.addDays.saveAsEvent')}
      onPress={() => router.navigate({ pathname: '/important-day/form', params: { date } })}
    />
  );

  return (
    <StackScreen
      title={t('tools.addDays.title')}
      footer={saveButton}
      focusedInputMargin={RESULT_CARD_HEIGHT}
    >
      <DateField label={t('tools.addDays.startDate')} value={startParts} onChange={setStartParts} />
      <SegmentedControl
        label={t('tools.addDays.direction')}
        options={[
          { value: 1, label: t('tools.addDays.add') },
          { value: -1, label: t('tools.addDays.subtract') },
        ]}
        value={sign}
        onChange={setSign}
      />
      <TextField
        label={t('tools.addDays.dayCount')}
        placeholder={t('tools.addDays.dayCountPlaceholder')}
        inputMode="numeric"
        value={dayCountText ?? ''}
        error={dayCountText === null ? null : error}
        onChangeText={setDayCountText}
      />
      {isComplete ? (
        <OffsetResult date={date} sign={sign} dayCount={dayCount} />
      ) : (
        <ToolPrompt tool="addDays" />
      )}
    </StackScreen>
  );
}
