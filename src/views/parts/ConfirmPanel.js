import ActionButton from './ActionButton';
import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Panel from './Panel';

const ConfirmPanel = ({
  title,
  text,
  confirmLabel,
  kind = 'danger',
  onConfirm,
  onClose,
  children,
}) => (
  <Panel>
    <AppText role="heading" kind="title">
      {title}
    </AppText>
    <AppText tone="muted">{text}</AppText>
    {children}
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

export default ConfirmPanel;
