import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getDateDifference } from '../../dates/dateDifference';
import { EMPTY_DATE_PARTS, readDateParts } from '../../dates/dateEntry';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useTodayDateParts } from '../../hooks/useToday';
import { formatWeeksAndDays } from '../../i18n/phrases';
import AppText from '../common/AppText';
import DateField from '../common/DateField';
import GradientCard, { GradientFigure, GradientOverline } from '../common/GradientCard';
import RowGroup from '../common/RowGroup';
import StackScreen from '../common/StackScreen';
import SwitchRow from '../common/SwitchRow';
import ValueRow from '../common/ValueRow';
import ToolPrompt from './ToolPrompt';

function DifferenceResult({ startDate, endDate, includeEndDate }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const difference = getDateDifference(startDate, endDate, { includeEndDate });
  const count = difference.totalDays;

  return (
    <>
      <GradientCard accessible testID="difference-card">
        <GradientOverline>{t('tools.difference.resultTitle')}</GradientOverline>
        <GradientFigure
          value={t('common.number', { count })}
          unit={t(difference.isBefore ? 'tools.difference.daysBefore' : 'dates.units.days', {
            count,
          })}
        />
        <AppText variant="label" color="onGradientMuted">
          {t('tools.difference.span', {
            start: formatDate(startDate, 'short'),
            end: formatDate(endDate, 'short'),
          })}
        </AppText>
      </GradientCard>
      <RowGroup>
        <ValueRow label={t('tools.difference.inWeeks')} value={formatWeeksAndDays(t, count)} />
        <ValueRow
          label={t('tools.difference.period')}
          value={t('tools.difference.periodValue', difference.period)}
        />
        <ValueRow
          label={t('tools.difference.weekdays')}
          value={t('common.number', { count: difference.weekdayCount })}
        />
      </RowGroup>
    </>
  );
}

export default function DateDifferenceCalculator() {
  const { t } = useTranslation();
  const [startParts, setStartParts] = useTodayDateParts();
  const [endParts, setEndParts] = useState(EMPTY_DATE_PARTS);
  const [includeEndDate, setIncludeEndDate] = useState(false);
  const startDate = readDateParts(startParts).date;
  const endDate = readDateParts(endParts).date;

  return (
    <StackScreen title={t('tools.difference.title')}>
      <DateField label={t('tools.difference.from')} value={startParts} onChange={setStartParts} />
      <DateField
        label={t('tools.difference.to')}
        value={endParts}
        onChange={setEndParts}
        onComplete={Keyboard.dismiss}
      />
      <SwitchRow
        label={t('tools.difference.includeEndDate')}
        value={includeEndDate}
        onChange={setIncludeEndDate}
      />
      {startDate && endDate ? (
        <DifferenceResult startDate={startDate} endDate={endDate} includeEndDate={includeEndDate} />
      ) : (
        <ToolPrompt tool="difference" />
      )}
    </StackScreen>
  );
}
