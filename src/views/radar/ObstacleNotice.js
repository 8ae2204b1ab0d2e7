import {openPhoneSettings} from '../../redux/actions/deviceActions';
import {useServices} from '../hooks/useServices';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import Notice from '../parts/Notice';

const ObstacleNotice = ({obstacle}) => {
  const {platform} = useServices();
  const {run} = useTask();
  const {text, action, page} = {...obstacle, ...obstacle[platform]};
  return (
    <Notice icon="warning-amber" text={text}>
      {action && (
        <ActionButton
          label={action}
          onPress={() => run(openPhoneSettings(page))}
        />
      )}
    </Notice>
  );
};

export default ObstacleNotice;
