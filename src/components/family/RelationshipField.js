import { useTranslation } from 'react-i18next';
import { foldText } from '../../services/textSearch';
import Chip, { ChipRow } from '../common/Chip';
import TextField from '../common/TextField';

/** Free text with preset chips. Presets that start with the text come first. */
export default function RelationshipField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const presets = t('family.relationships', { returnObjects: true });
  const matchingPresets = presets.filter((preset) => foldText(preset).startsWith(foldText(value)));
  const otherPresets = presets.filter((preset) => !matchingPresets.includes(preset));

  return (
    <>
      <TextField
        label={t('family.editor.relationship')}
        placeholder={t('family.editor.relationshipPlaceholder')}
        value={value}
        onChangeText={onChange}
        {...fieldProps}
      />
      {/* The key scrolls the row back to its start when the order changes. */}
      <ChipRow key={matchingPresets[0]}>
        {[...matchingPresets, ...otherPresets].map((preset) => (
          <Chip
            key={preset}
            label={preset}
            isSelected={preset === value}
            onPress={() => onChange(preset === value ? '' : preset)}
          />
        ))}
      </ChipRow>
    </>
  );
}
