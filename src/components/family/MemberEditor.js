import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDateParts, toDateParts } from '../../dates/dateEntry';
import { useDuplicateMemberCheck, useSaveMember } from '../../hooks/useFamilyMembers';
import { useFormErrors, useFormValues } from '../../hooks/useForm';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useToday } from '../../hooks/useToday';
import { validateMember } from '../../services/familyMembers';
import Dialog from '../common/Dialog';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import DeleteMemberDialog from './DeleteMemberDialog';
import MemberFields from './MemberFields';
import { formatBirthdayPreview } from './memberPhrases';

export const NEW_MEMBER = {
  name: '',
  relationship: '',
  birthDate: null,
  yearUnknown: false,
  notes: '',
};

function toFormValues({ name, relationship, birthDate, yearUnknown, notes }) {
  const birthDateParts = toDateParts(birthDate, { yearUnknown });
  return { name, relationship, birthDateParts, yearUnknown, notes };
}

function openFamilyList() {
  router.dismissTo('/family');
}

/** Edits `member`, or creates one from it if it has no id. */
export default function MemberEditor({ member }) {
  const { t } = useTranslation();
  const today = useToday();
  const saveMember = useSaveMember();
  const hasDuplicate = useDuplicateMemberCheck();
  const { values, isDirty, changeValues, resetValues } = useFormValues(toFormValues(member));
  const submission = useFormSubmission(isDirty);
  const [duplicateSave, setDuplicateSave] = useState(null);
  const [savedName, setSavedName] = useState(null);
  const isNew = member.id === undefined;

  const { birthDateParts, ...textValues } = values;
  const reading = readDateParts(birthDateParts, { yearUnknown: values.yearUnknown });
  const draft = { ...textValues, id: member.id, birthDate: reading.date };
  const errors = validateMember(draft, today);
  const fields = useFormErrors({ ...errors, birthDate: reading.error ?? errors.birthDate });

  function leaveEditor() {
    submission.leaveForm(isNew ? openFamilyList : () => router.back());
  }

  function startNextMember() {
    setSavedName(draft.name.trim());
    resetValues(toFormValues(NEW_MEMBER));
    fields.focusField('name');
  }

  function saveDraft({ onSaved, allowsDuplicate = false }) {
    setDuplicateSave(null);
    if (!fields.checkFields()) return;
    submission.runSave(async () => {
      const isIdentityChanged = draft.name !== member.name || draft.birthDate !== member.birthDate;
      if (!allowsDuplicate && isIdentityChanged && (await hasDuplicate(draft))) {
        setDuplicateSave({ onSaved });
        return;
      }
      await saveMember.mutateAsync(draft);
      onSaved();
    });
  }

  const addAnotherAction = {
    label: t('family.editor.saveAndAddAnother'),
    onPress: () => saveDraft({ onSaved: startNextMember }),
  };
  const renderDeleteDialog = (dialogProps) => (
    <DeleteMemberDialog member={member} {...dialogProps} />
  );

  return (
    <FormScreen
      isClosable
      title={t(isNew ? 'family.editor.newTitle' : 'family.editor.editTitle')}
      submission={submission}
      onSave={() => saveDraft({ onSaved: leaveEditor })}
      secondaryAction={isNew && addAnotherAction}
      deletion={!isNew && { renderDialog: renderDeleteDialog, onDeleted: openFamilyList }}
    >
      {savedName && (
        <Notice
          tone="green"
          icon="checkmark-circle-outline"
          message={t('family.editor.saved', { name: savedName })}
        />
      )}
      <MemberFields
        values={values}
        onChange={changeValues}
        fields={fields}
        birthdayPreview={errors.birthDate ? null : formatBirthdayPreview(t, draft, today)}
        isNew={isNew}
      />
      {duplicateSave && (
        <Dialog
          icon="people-outline"
          title={t('family.editor.duplicateTitle', { name: draft.name.trim() })}
          message={t('family.editor.duplicateMessage')}
          confirmLabel={t('family.editor.duplicateConfirm')}
          onConfirm={() => saveDraft({ ...duplicateSave, allowsDuplicate: true })}
          onCancel={() => setDuplicateSave(null)}
        />
      )}
    </FormScreen>
  );
}
