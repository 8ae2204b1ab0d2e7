import {useSelector} from 'react-redux';
import {selectObstacle} from '../../redux/selectors';
import IconLabel from '../parts/IconLabel';
import {OBSTACLES} from '../radar/obstacles';

// Says whether a beacon is heard, or why this phone cannot listen for it.
const BeaconSignal = ({signal}) => {
  const obstacle = OBSTACLES[useSelector(selectObstacle)];
  return obstacle ? (
    <IconLabel icon="bluetooth-disabled" text={obstacle.title} />
  ) : (
    <IconLabel {...signal} />
  );
};

export default BeaconSignal;
