import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Button from './Button';
import Dialog from './Dialog';
import Notice from './Notice';
import StackScreen from './StackScreen';

function DiscardDialog({ guard }) {
  const { t } = useTranslation();
  return (
    <Dialog
      isDestructive
      icon="create-outline"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.confirmDiscard}
      onCancel={guard.cancelDiscard}
    />
  );
}

/**
 * A screen with a pinned Save button, for the `submission` from `useFormSubmission`. Below Save is
 * `secondaryAction`, which is `{label, onPress}`, or a Delete button for `deletion`, which is
 * `{label, renderDialog({onDeleted, onCancel}), onDeleted}`.
 */
export default function FormScreen({
  submission,
  saveLabel,
  canSave = true,
  onSave,
  secondaryAction,
  deletion,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  // The buttons share one line while the keyboard takes half of the screen.
  const isInline = useKeyboardState((state) => state.isVisible);
  const buttonStyle = isInline && styles.inlineButton;

  function handleDeleted() {
    setIsDeleting(false);
    submission.leaveForm(deletion.onDeleted);
  }

  const footer = (
    <>
      {submission.hasFailed && <Notice tone="danger" message={t('failures.save')} />}
      <View style={[styles.buttons, isInline && styles.inlineButtons]}>
        <Button
          label={saveLabel ?? t('common.save')}
          isBusy={submission.isPending}
          disabled={!canSave}
          onPress={onSave}
          style={buttonStyle}
        />
        {secondaryAction && <Button variant="text" style={buttonStyle} {...secondaryAction} />}
        {deletion && (
          <Button
            label={deletion.label ?? t('common.delete')}
            variant="dangerText"
            onPress={() => setIsDeleting(true)}
            style={buttonStyle}
          />
        )}
      </View>
    </>
  );

  return (
    <StackScreen footer={footer} {...screenProps}>
      {children}
      {submission.discardGuard.isConfirming && <DiscardDialog guard={submission.discardGuard} />}
      {isDeleting &&
        deletion?.renderDialog({ onDeleted: handleDeleted, onCancel: () => setIsDeleting(false) })}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { columnGap: 4 },
  inlineButtons: { flexDirection: 'row-reverse' },
  inlineButton: { flexGrow: 1, flexShrink: 1 },
});
