import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectRadioStatus} from '../../redux/reducers/radioReducer';
import {selectObstacle} from '../../redux/selectors';
import UnheardEventNotice from '../events/UnheardEventNotice';
import ActionButton from '../parts/ActionButton';
import Panel from '../parts/Panel';
import Row from '../parts/Row';
import TitleAndDetail from '../parts/TitleAndDetail';
import {plural} from '../wording';
import EventsHere from './EventsHere';
import ObstacleNotice from './ObstacleNotice';
import {CANNOT_ADVERTISE, OBSTACLES} from './obstacles';
import OwnTags from './OwnTags';
import ScanRings from './ScanRings';

const selectCannotAdvertise = state => selectRadioStatus(state).cannotAdvertise;

// What the radio is doing, and whatever stands in its way.
const ScanStatus = ({tags, heardCount, now}) => {
  const navigation = useNavigation();
  const obstacle = OBSTACLES[useSelector(selectObstacle)];
  const cannotAdvertise = useSelector(selectCannotAdvertise);
  const warning = obstacle ?? (cannotAdvertise && CANNOT_ADVERTISE);
  const hasTags = tags.length > 0;

  return (
    <>
      <Panel>
        <Row gap="tiny" wraps>
          <Row style={styles.state}>
            <ScanRings isScanning={hasTags && !obstacle} />
            <TitleAndDetail
              title={obstacle?.title ?? (hasTags ? 'Scanning' : 'No tags on')}
              detail={
                heardCount > 0 &&
                `${plural(heardCount, 'person', 'people')} nearby`
              }
            />
          </Row>
          <ActionButton
            kind="link"
            label="Set intent"
            onPress={() => navigation.navigate('setIntent')}
          />
        </Row>
        <OwnTags tags={tags} now={now} />
        <EventsHere />
      </Panel>
      {warning ? <ObstacleNotice obstacle={warning} /> : <UnheardEventNotice />}
    </>
  );
};

const styles = StyleSheet.create({
  // With large text, the button drops to a line of its own.
  state: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
});

export default ScanStatus;
