import ConfirmPanel from './ConfirmPanel';
import Overlay from './Overlay';

const ConfirmDialog = ({isOpen, ...question}) =>
  isOpen && (
    <Overlay onClose={question.onClose}>
      <ConfirmPanel {...question} />
    </Overlay>
  );

export default ConfirmDialog;
