import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {selectRadioStatus} from '../../redux/reducers/radioReducer';
import {selectObstacle} from '../../redux/selectors';
import UnheardEventNotice from '../events/UnheardEventNotice';
import ActionButton from '../parts/ActionButton';
import Panel from '../parts/Panel';
import Row from '../parts/Row';
import TitleAndDetail from '../parts/TitleAndDetail';
import ObstacleNotice from './ObstacleNotice';
import {CANNOT_ADVERTISE, OBSTACLES} from './obstacles';
import {formatPeople} from './roomWording';
import ScanRings from './ScanRings';
import TagsAndEvents from './TagsAndEvents';

// It grows with the text, so that large text sends the button to its own line.
const STATE_WIDTH = 160;

const selectCannotAdvertise = state => selectRadioStatus(state).cannotAdvertise;

// What the radio is doing, and whatever stands in its way.
const ScanStatus = ({tags, heardCount, now}) => {
  const navigation = useNavigation();
  const {fontScale} = useWindowDimensions();
  const obstacle = OBSTACLES[useSelector(selectObstacle)];
  const cannotAdvertise = useSelector(selectCannotAdvertise);
  const warning = obstacle ?? (cannotAdvertise && CANNOT_ADVERTISE);
  const hasTags = tags.length > 0;

  return (
    <>
      <Panel>
        <Row gap="tiny" wraps>
          <Row style={[styles.state, {flexBasis: STATE_WIDTH * fontScale}]}>
            <ScanRings isScanning={hasTags && !obstacle} />
            <TitleAndDetail
              title={obstacle?.title ?? (hasTags ? 'Scanning' : 'No tags on')}
              detail={
                !obstacle &&
                heardCount > 0 &&
                `${formatPeople(heardCount)} nearby`
              }
            />
          </Row>
          <ActionButton
            kind="link"
            label="Set intent"
            onPress={() => navigation.navigate('setIntent')}
          />
        </Row>
        <TagsAndEvents tags={tags} now={now} />
      </Panel>
      {warning ? <ObstacleNotice obstacle={warning} /> : <UnheardEventNotice />}
    </>
  );
};

const styles = StyleSheet.create({
  state: {flexGrow: 1, flexShrink: 1},
});

export default ScanStatus;
