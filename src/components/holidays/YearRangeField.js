import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../common/Chip';
import Field from '../common/Field';

function YearChips({ label, years, selectedYear, onSelect }) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {years.map((year) => (
          <Chip
            key={year}
            label={String(year)}
            isSelected={year === selectedYear}
            onPress={() => onSelect(year)}
          />
        ))}
      </View>
    </Field>
  );
}

/** `value` is `{firstYear, lastYear}`. Moving one end past the other moves both. */
export default function YearRangeField({ selectableYears, value, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <YearChips
        label={t('holidays.firstYear')}
        years={selectableYears}
        selectedYear={value.firstYear}
        onSelect={(year) => onChange({ firstYear: year, lastYear: Math.max(year, value.lastYear) })}
      />
      <YearChips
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

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
