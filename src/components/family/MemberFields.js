import { useTranslation } from 'react-i18next';
import DateField from '../common/DateField';
import SwitchRow from '../common/SwitchRow';
import TextField from '../common/TextField';
import RelationshipField from './RelationshipField';

export default function MemberFields({ values, onChange, fields, birthdayPreview, isNew }) {
  const { t } = useTranslation();
  const { getFieldProps, focusField } = fields;
  return (
    <>
      <TextField
        {...getFieldProps('name')}
        label={t('family.editor.name')}
        placeholder={t('family.editor.namePlaceholder')}
        value={values.name}
        onChangeText={(name) => onChange({ name })}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitNext={() => focusField('birthDate')}
      />
      <DateField
        {...getFieldProps('birthDate')}
        isBirthDate
        label={t('age.birthDate')}
        value={values.birthDateParts}
        yearUnknown={values.yearUnknown}
        summary={birthdayPreview}
        onChange={(birthDateParts) => onChange({ birthDateParts })}
        onComplete={isNew ? () => focusField('relationship') : undefined}
      />
      <SwitchRow
        label={t('family.editor.yearUnknown')}
        value={values.yearUnknown}
        onChange={(yearUnknown) => onChange({ yearUnknown })}
      />
      <RelationshipField
        {...getFieldProps('relationship')}
        value={values.relationship}
        onChange={(relationship) => onChange({ relationship })}
        onSubmitNext={() => focusField('notes')}
      />
      <TextField
        {...getFieldProps('notes')}
        multiline
        label={t('family.editor.notes')}
        placeholder={t('family.editor.notesPlaceholder')}
        value={values.notes}
        onChangeText={(notes) => onChange({ notes })}
      />
    </>
  );
}
