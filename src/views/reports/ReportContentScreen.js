import {limits} from '@earshot/contract/limits';
import {complaintSchema} from '@earshot/contract/report';
import {sendReport} from '../../redux/actions/reportActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import ReportForm from './ReportForm';

const TITLES = {event: 'Report event', assistantReply: 'Report reply'};

// Its route has `{kind: 'event', eventId, text}` or `{kind: 'assistantReply', text}`.
const ReportContentScreen = ({navigation, route}) => {
  const {kind, eventId, text} = route.params;
  const subject = {
    kind,
    eventId,
    text: [...text].slice(0, limits.reportedTextLength).join(''),
  };

  const form = useCheckedForm({
    schema: complaintSchema(kind),
    defaultValues: {reason: '', details: ''},
    toThunk: answers => sendReport({...subject, ...answers}),
    onDone: () => navigation.goBack(),
  });

  return <ReportForm form={form} subject={subject} title={TITLES[kind]} />;
};

export default ReportContentScreen;
