import { useTranslation } from 'react-i18next';
import { getEventSpan } from '../../dates/eventSpan';
import { getCountdown } from '../../dates/occurrence';
import { useDateFormatter } from '../../hooks/usePreferences';
import { useTimeZone, useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/phrases';
import { formatEventTitle } from '../calendar/eventPhrases';
import AppText from '../common/AppText';
import GradientCard, { GradientOverline } from '../common/GradientCard';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';
import ImportWarnings from './ImportWarnings';

function PreviewRow({ event }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateRange, formatTime } = useDateFormatter();
  const span = getEventSpan(event, useTimeZone());
  return (
    <ListRow
      leading={<IconTile icon="calendar-outline" tone="blue" />}
      title={formatEventTitle(t, event)}
      details={[
        joinDetails([formatDateRange(span, 'short'), span.startTime && formatTime(span.startTime)]),
      ]}
      countdown={getCountdown(span, today)}
    />
  );
}

export default function FeedPreview({ preview }) {
  const { t } = useTranslation();
  return (
    <>
      <GradientCard accessible>
        <GradientOverline>{preview.suggestedName}</GradientOverline>
        <AppText variant="title" color="onGradient">
          {t('sources.feed.found', { count: preview.events.length })}
        </AppText>
      </GradientCard>
      <ImportWarnings result={preview} />
      {preview.nextEvents.length > 0 && (
        <>
          <SectionHeading title={t('sources.feed.next')} />
          <RowGroup>
            {preview.nextEvents.map((event, index) => (
              <PreviewRow key={index} event={event} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
