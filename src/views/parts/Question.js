import ActionButton from './ActionButton';
import ButtonRow from './ButtonRow';
import Panel from './Panel';
import Words from './Words';

const Question = ({
  title,
  text,
  confirmLabel,
  kind = 'danger',
  onConfirm,
  onClose,
}) => (
  <Panel>
    <Words role="heading" kind="title">
      {title}
    </Words>
    <Words tone="muted">{text}</Words>
    <ButtonRow>
      <ActionButton kind="outline" label="Cancel" onPress={onClose} />
      <ActionButton
        kind={kind}
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </ButtonRow>
  </Panel>
);

export default Question;
