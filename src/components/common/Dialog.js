import DialogPanel from './DialogPanel';
import Overlay from './Overlay';

export default function Dialog(panelProps) {
  return (
    <Overlay onClose={panelProps.onCancel}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}
