import { useTranslation } from 'react-i18next';
import DialogPanel from './DialogPanel';
import Overlay from './Overlay';

/** Asks, then runs `mutation` with `variables`. A failure is shown and the panel stays open. */
export function DeletePanel({ mutation, variables, onDeleted, ...panelProps }) {
  const { t } = useTranslation();
  return (
    <DialogPanel
      isDestructive
      icon="trash-outline"
      confirmLabel={t('common.delete')}
      isBusy={mutation.isPending}
      failureMessage={mutation.isError ? t('failures.delete') : null}
      onConfirm={() => mutation.mutate(variables, { onSuccess: onDeleted })}
      {...panelProps}
    />
  );
}

export default function DeleteDialog(panelProps) {
  return (
    <Overlay onClose={panelProps.onCancel}>
      <DeletePanel {...panelProps} />
    </Overlay>
  );
}
