import {reportSchema} from '@earshot/contract/report';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {
  readReportableMessages,
  reportPeer,
} from '../../redux/actions/reportActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import {useTask} from '../hooks/useTask';
import FormField from '../parts/FormField';
import FormPage from '../parts/FormPage';
import Panel from '../parts/Panel';
import RowGroup from '../parts/RowGroup';
import SwitchRow from '../parts/SwitchRow';
import ReasonField from './ReasonField';
import ReportPreview from './ReportPreview';
import {withMatch} from './withMatch';

const formSchema = reportSchema.pick({reason: true, details: true});

const ReportScreen = ({navigation, match}) => {
  const dispatch = useDispatch();
  const {run} = useTask();
  const [messages, setMessages] = useState([]);
  const [alsoBlocks, setAlsoBlocks] = useState(true);
  const {peerKey, peerName, peerHeadline} = match;

  // The preview and the upload both come from this.
  const reportWith = typed => ({
    ...typed,
    peerKey,
    peerName,
    peerHeadline,
    messages,
  });

  const form = useCheckedForm({
    schema: formSchema,
    defaultValues: {reason: 'other', details: ''},
    toThunk: typed => reportPeer(reportWith(typed), {alsoBlocks}),
    onDone: () => (alsoBlocks ? navigation.popToTop() : navigation.goBack()),
  });

  const includeMessages = isOn =>
    run(async () =>
      setMessages(isOn ? await dispatch(readReportableMessages(match)) : []),
    );

  return (
    <FormPage form={form} title="Report" submitLabel="Send report">
      <ReasonField form={form} />
      <Panel>
        <FormField
          form={form}
          name="details"
          label="What happened? (optional)"
          multiline
        />
      </Panel>
      <RowGroup>
        {match.messageCount > 0 && (
          <SwitchRow
            icon="forum"
            label="Include recent messages"
            isOn={messages.length > 0}
            onChange={includeMessages}
          />
        )}
        <SwitchRow
          icon="block"
          label="Block them too"
          isOn={alsoBlocks}
          onChange={setAlsoBlocks}
        />
      </RowGroup>
      <ReportPreview report={reportWith(form.watch())} />
    </FormPage>
  );
};

export default withMatch(ReportScreen);
