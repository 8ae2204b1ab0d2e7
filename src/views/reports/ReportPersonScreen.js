import {complaintSchema} from '@earshot/contract/report';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {z} from 'zod';
import {sendReport} from '../../redux/actions/reportActions';
import {selectMatch} from '../../redux/reducers/matchReducer';
import {useCheckedForm} from '../hooks/useCheckedForm';
import RowGroup from '../parts/RowGroup';
import SwitchRow from '../parts/SwitchRow';
import {isolated} from '../wording';
import MessagesField from './MessagesField';
import ReportForm from './ReportForm';

const schema = complaintSchema('person').extend({
  messages: z.array(z.any(), 'Choose whether to include the messages.'),
});

const ReportPersonScreen = ({navigation, route}) => {
  const {peerKey} = route.params;
  // As it was when the form opened, so that they cannot edit the evidence away.
  const [match] = useState(useSelector(state => selectMatch(state, peerKey)));
  const [alsoBlocks, setAlsoBlocks] = useState(!match.isBlocked);
  const {peerName, peerHeadline} = match;
  const subject = {kind: 'person', peerKey, peerName, peerHeadline};
  const hasChat = match.messageCount > 0;

  const form = useCheckedForm({
    schema,
    defaultValues: {reason: '', details: '', messages: hasChat ? null : []},
    toThunk: answers => sendReport({...subject, ...answers}, {alsoBlocks}),
    onDone: () => (alsoBlocks ? navigation.popToTop() : navigation.goBack()),
  });

  const blockSwitch = (
    <RowGroup>
      <SwitchRow
        icon="block"
        label="Block them too"
        isOn={alsoBlocks}
        onChange={setAlsoBlocks}
      />
    </RowGroup>
  );

  return (
    <ReportForm
      form={form}
      subject={subject}
      title={`Report ${isolated(peerName)}`}
      footer={!match.isBlocked && blockSwitch}>
      {hasChat && <MessagesField form={form} match={match} />}
    </ReportForm>
  );
};

export default ReportPersonScreen;
