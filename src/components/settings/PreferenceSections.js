import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/usePreferences';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { createDateFormatter } from '../../i18n/dateFormatter';
import { DATE_FORMATS, WEEK_STARTS, resolveDateOrder } from '../../services/profile';
import ChoiceRow from '../common/ChoiceRow';
import Notice from '../common/Notice';
import RowGroup from '../common/RowGroup';
import SectionHeading from '../common/SectionHeading';
import SegmentedControl from '../common/SegmentedControl';

export default function PreferenceSections({ profile }) {
  const { t } = useTranslation();
  const today = useToday();
  const { device, weekStart, dateFormatter } = usePreferences();
  const updateProfile = useUpdateProfile();

  function formatExample(dateFormat) {
    const dateOrder = resolveDateOrder(dateFormat, device);
    return createDateFormatter({ t, dateOrder, today }).formatDate(today, 'short');
  }

  return (
    <>
      {updateProfile.isError && <Notice tone="danger" message={t('failures.change')} />}
      <SectionHeading title={t('settings.weekStart')} />
      <SegmentedControl
        label={t('settings.weekStart')}
        options={WEEK_STARTS.map((value) => ({ value, label: dateFormatter.weekdayNames[value] }))}
        value={weekStart}
        onChange={(value) => updateProfile.mutate({ weekStart: value })}
      />
      <SectionHeading title={t('settings.dateFormat')} />
      <RowGroup role="radiogroup" aria-label={t('settings.dateFormat')}>
        {DATE_FORMATS.map((dateFormat) => (
          <ChoiceRow
            key={dateFormat}
            title={t(`settings.dateFormats.${dateFormat}`)}
            details={[formatExample(dateFormat)]}
            isSelected={dateFormat === profile.dateFormat}
            onPress={() => updateProfile.mutate({ dateFormat })}
          />
        ))}
      </RowGroup>
    </>
  );
}
