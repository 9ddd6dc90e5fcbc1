import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getLocalDateTime } from '../../dates/timeZone';
import { useRefreshSource } from '../../hooks/useCalendarSources';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useTimeZone, useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/phrases';
import { useColors } from '../../theme/useColors';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import { getSourceTile } from '../entries/entryTiles';
import ImportWarnings from './ImportWarnings';
import SourceActions from './SourceActions';
import { formatSourceError, formatYears } from './sourcePhrases';

function formatContents(t, { kind, years, eventCount, visible }) {
  return joinDetails([
    t(`sources.kinds.${kind}`),
    kind === 'holiday' ? formatYears(years) : t('sources.eventCount', { count: eventCount }),
    !visible && t('sources.hidden'),
  ]);
}

function useUpdateLabel(lastRefreshedAt) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatNearDate, formatTime } = useDateFormatter();
  const time = getLocalDateTime(Date.parse(lastRefreshedAt), useTimeZone());
  return time.date === today
    ? t('sources.updatedToday', { time: formatTime(time) })
    : t('sources.updatedOn', { date: formatNearDate(time.date, 'plain') });
}

export default function SourceCard({ source }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const [areActionsOpen, setAreActionsOpen] = useState(false);
  const { isRefreshing, result, startRefresh } = useRefreshSource(source.id);
  const updateLabel = useUpdateLabel(source.lastRefreshedAt);

  return (
    <Card>
      <ListRow
        leading={<IconTile {...getSourceTile(source)} />}
        title={source.name}
        details={[formatContents(t, source), isRefreshing ? t('sources.refreshing') : updateLabel]}
        trailing={
          isRefreshing ? (
            <ActivityIndicator color={colors.accent} aria-hidden />
          ) : (
            <Icon name="ellipsis-horizontal" color="textMuted" />
          )
        }
        accessibilityHint={t('sources.actionsHint')}
        onPress={() => setAreActionsOpen(true)}
      />
      {source.status === 'error' && !isRefreshing && (
        <Notice
          tone="danger"
          message={formatSourceError(t, source.lastError)}
          action={{ label: t('sources.refresh'), onPress: startRefresh, isDimmed: isOffline }}
          style={styles.notice}
        />
      )}
      {result && <ImportWarnings result={result} style={styles.notice} />}
      {areActionsOpen && (
        <SourceActions
          source={source}
          isRefreshing={isRefreshing}
          onRefresh={startRefresh}
          onClose={() => setAreActionsOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12, marginBottom: 12 },
});
