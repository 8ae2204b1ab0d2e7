import {
  callNumber,
  exportVCards,
  writeEmail,
} from '../../redux/actions/matchActions';
import {useTask} from '../hooks/useTask';
import MenuRow from '../parts/MenuRow';
import RowGroup from '../parts/RowGroup';

const ContactRows = ({match}) => {
  const {run} = useTask();
  const {peerEmail, peerPhone} = match.contact;
  return (
    <RowGroup>
      {peerEmail && (
        <MenuRow
          role="link"
          icon="mail"
          label={peerEmail}
          onPress={() => run(writeEmail(peerEmail))}
        />
      )}
      {peerPhone && (
        <MenuRow
          role="link"
          icon="call"
          label={peerPhone}
          onPress={() => run(callNumber(peerPhone))}
        />
      )}
      <MenuRow
        icon="person-add"
        label="Export contact"
        tone="accent"
        onPress={() => run(exportVCards([match]))}
      />
    </RowGroup>
  );
};

export default ContactRows;
