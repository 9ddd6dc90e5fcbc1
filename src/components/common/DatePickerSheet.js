import { useTranslation } from 'react-i18next';
import Button from './Button';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';

/** The frame of a date picker that does not bring its own dialog. */
export default function DatePickerSheet({ title, onConfirm, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Overlay onClose={onClose}>
      <SheetPanel
        title={title}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onConfirm} />}
      >
        {children}
      </SheetPanel>
    </Overlay>
  );
}
