import {limits} from '@earshot/contract/limits';
import {useController} from 'react-hook-form';
import {readReportableMessages} from '../../redux/actions/reportActions';
import {useTask} from '../hooks/useTask';
import ErrorText from '../parts/ErrorText';
import Panel from '../parts/Panel';
import Segments from '../parts/Segments';
import TitleAndDetail from '../parts/TitleAndDetail';

const ANSWERS = [
  {value: true, label: 'Include'},
  {value: false, label: 'Leave out'},
];

// It has no default: one answer gives away a private chat, and the other leaves
// a threat without proof. The field holds the messages, or null until answered.
const MessagesField = ({form, match}) => {
  const {field, fieldState} = useController({
    control: form.control,
    name: 'messages',
  });
  const {run} = useTask();

  const answer = includes =>
    run(async dispatch =>
      field.onChange(
        includes ? await dispatch(readReportableMessages(match)) : [],
      ),
    );

  return (
    <Panel>
      <TitleAndDetail
        title="Include the messages?"
        detail={`We cannot see your chat unless you include it. Only the last ${limits.reportedMessages} messages go.`}
      />
      <Segments
        options={ANSWERS}
        value={field.value && field.value.length > 0}
        onChange={answer}
      />
      <ErrorText text={fieldState.error?.message} />
    </Panel>
  );
};

export default MessagesField;
