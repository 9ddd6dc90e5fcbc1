import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { readDateParts, toDateParts } from '../../dates/dateEntry';
import { useFormErrors, useFormValues } from '../../hooks/useForm';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { validateBirthDate } from '../../services/birthDateValidation';
import DateField from '../common/DateField';
import DeleteDialog from '../common/DeleteDialog';
import FormScreen from '../common/FormScreen';
import AgeResult from './AgeResult';
import BirthdayPromptCard from './BirthdayPromptCard';

function ClearBirthdayDialog({ onDeleted, onCancel }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  return (
    <DeleteDialog
      title={t('age.myBirthday.clearTitle')}
      message={t('age.myBirthday.clearMessage')}
      confirmLabel={t('age.myBirthday.clearConfirm')}
      mutation={updateProfile}
      variables={{ birthDate: null }}
      onDeleted={onDeleted}
      onCancel={onCancel}
    />
  );
}

export default function MyBirthdayForm({ savedBirthDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const updateProfile = useUpdateProfile();
  const { values, isDirty, changeValues } = useFormValues({ parts: toDateParts(savedBirthDate) });
  const submission = useFormSubmission(isDirty);

  const { date: birthDate, error: entryError } = readDateParts(values.parts);
  const error = entryError ?? validateBirthDate({ birthDate }, today);
  const { getFieldProps, checkFields } = useFormErrors({ birthDate: error });

  function handleSave() {
    if (!checkFields()) return;
    submission.runSave(async () => {
      await updateProfile.mutateAsync({ birthDate });
      submission.leaveForm(() => router.back());
    });
  }

  const deletion = savedBirthDate && {
    label: t('age.myBirthday.clear'),
    renderDialog: (dialogProps) => <ClearBirthdayDialog {...dialogProps} />,
    onDeleted: () => router.back(),
  };

  return (
    <FormScreen
      title={t('age.myBirthday.title')}
      submission={submission}
      onSave={handleSave}
      deletion={deletion}
    >
      <DateField
        {...getFieldProps('birthDate')}
        isBirthDate
        autoFocus={savedBirthDate === null}
        label={t('age.birthDate')}
        value={values.parts}
        onChange={(parts) => changeValues({ parts })}
        onComplete={Keyboard.dismiss}
      />
      {error ? (
        <BirthdayPromptCard
          title={t('age.myBirthday.promptTitle')}
          message={t('age.myBirthday.promptMessage')}
        />
      ) : (
        <AgeResult birthDate={birthDate} referenceDate={today} subject="own" />
      )}
    </FormScreen>
  );
}
