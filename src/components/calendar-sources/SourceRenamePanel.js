import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRenameSource } from '../../hooks/useCalendarSources';
import { useFormErrors } from '../../hooks/useForm';
import { validateSourceName } from '../../services/calendar/sources';
import DialogPanel from '../common/DialogPanel';
import TextField from '../common/TextField';

export default function SourceRenamePanel({ source, onClose }) {
  const { t } = useTranslation();
  const renameSource = useRenameSource();
  const [name, setName] = useState(source.name);
  const { getFieldProps, checkFields } = useFormErrors({ name: validateSourceName(name) });

  function handleSave() {
    if (checkFields()) renameSource.mutate({ id: source.id, name }, { onSuccess: onClose });
  }

  return (
    <DialogPanel
      icon="create-outline"
      title={t('sources.rename')}
      confirmLabel={t('common.save')}
      isBusy={renameSource.isPending}
      failureMessage={renameSource.isError ? t('failures.save') : null}
      onConfirm={handleSave}
      onCancel={onClose}
    >
      <TextField
        {...getFieldProps('name')}
        autoFocus
        selectTextOnFocus
        label={t('sources.name')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={handleSave}
      />
    </DialogPanel>
  );
}
