import {useSelector} from 'react-redux';
import {askFor, openPhoneSettings} from '../../redux/actions/deviceActions';
import {selectCanAskForBluetooth} from '../../redux/reducers/deviceReducer';
import {useServices} from '../hooks/useServices';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import Notice from '../parts/Notice';

const ObstacleNotice = ({obstacle}) => {
  const {platform} = useServices();
  const {run} = useTask();
  const {text, action, page, askAction} = {...obstacle, ...obstacle[platform]};
  const canAsk = useSelector(selectCanAskForBluetooth) && Boolean(askAction);
  return (
    <Notice icon="warning-amber" text={text}>
      {canAsk && (
        <ActionButton
          label={askAction}
          onPress={() => run(askFor('bluetooth'))}
        />
      )}
      {action && (
        <ActionButton
          kind={canAsk ? 'outline' : 'solid'}
          label={action}
          onPress={() => run(openPhoneSettings(page))}
        />
      )}
    </Notice>
  );
};

export default ObstacleNotice;
