import {useSelector} from 'react-redux';
import {selectIsStealth} from '../../redux/reducers/preferenceReducer';
import AdSlot from '../parts/AdSlot';
import ScreenFrame from '../parts/ScreenFrame';
import TitleBar from '../parts/TitleBar';
import HiddenState from './HiddenState';
import NearbyList from './NearbyList';
import StealthButton from './StealthButton';

const RadarScreen = () => {
  const isStealth = useSelector(selectIsStealth);
  return (
    <ScreenFrame>
      <TitleBar title="Radar" isRoot tone={isStealth ? 'stealth' : 'header'}>
        <StealthButton />
      </TitleBar>
      {isStealth ? <HiddenState /> : <NearbyList />}
      <AdSlot />
    </ScreenFrame>
  );
};

export default RadarScreen;
