import {openPhoneSettings} from '../../redux/actions/deviceActions';
import {useServices} from '../hooks/useServices';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import Notice from '../parts/Notice';

const ObstacleNotice = ({
  obstacle: {text, androidText = text, action, page},
}) => {
  const {platform} = useServices();
  const {run} = useTask();
  return (
    <Notice
      icon="warning-amber"
      text={platform === 'android' ? androidText : text}>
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
