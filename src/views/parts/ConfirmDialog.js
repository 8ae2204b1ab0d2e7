import Overlay from './Overlay';
import Question from './Question';

const ConfirmDialog = ({isOpen, ...question}) =>
  isOpen && (
    <Overlay onClose={question.onClose}>
      <Question {...question} />
    </Overlay>
  );

export default ConfirmDialog;
