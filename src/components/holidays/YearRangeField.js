import { useTranslation } from 'react-i18next';
import Field from '../common/Field';
import SegmentedControl from '../common/SegmentedControl';

function YearField({ label, years, selectedYear, onSelect }) {
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={selectedYear}
        onChange={onSelect}
      />
    </Field>
  );
}

/** `value` is `{firstYear, lastYear}`. Moving one end past the other moves both. */
export default function YearRangeField({ selectableYears, value, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <YearField
        label={t('holidays.firstYear')}
        years={selectableYears}
        selectedYear={value.firstYear}
        onSelect={(year) => onChange({ firstYear: year, lastYear: Math.max(year, value.lastYear) })}
      />
      <YearField
        label={t('holidays.lastYear')}
        years={selectableYears}
        selectedYear={value.lastYear}
        onSelect={(year) =>
          onChange({ firstYear: Math.min(year, value.firstYear), lastYear: year })
        }
      />
    </>
  );
}
