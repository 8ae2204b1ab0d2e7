import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectRadioStatus} from '../../redux/reducers/radioReducer';
import {selectObstacle} from '../../redux/selectors';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import Notice from '../parts/Notice';
import Panel from '../parts/Panel';
import Pills from '../parts/Pills';
import Rings from '../parts/Rings';
import Row from '../parts/Row';
import TitleAndDetail from '../parts/TitleAndDetail';
import {plural, timeLeft} from '../wording';
import ObstacleNotice from './ObstacleNotice';
import {CANNOT_ADVERTISE, OBSTACLES} from './obstacles';
import {useActiveTags} from './useActiveTags';

const ScanStatus = ({matchCount}) => {
  const navigation = useNavigation();
  const tags = useActiveTags();
  const {eventNames, cannotAdvertise} = useSelector(selectRadioStatus);
  const obstacle = OBSTACLES[useSelector(selectObstacle)];
  const warning = obstacle ?? (cannotAdvertise && CANNOT_ADVERTISE);

  return (
    <>
      <Panel>
        <Row gap="tiny" wraps>
          <Row style={styles.state}>
            <Rings size={52} tone={obstacle ? 'faint' : 'accent'} />
            <TitleAndDetail
              title={obstacle?.title ?? 'Scanning'}
              detail={eventNames.length > 0 && `At ${eventNames.join(', ')}`}
            />
          </Row>
          <ActionButton
            kind="link"
            label="Set intent"
            onPress={() => navigation.navigate('setIntent')}
          />
        </Row>
        {tags.length > 0 && (
          <Pills
            labels={tags.map(
              tag => `${tag.label} · ${timeLeft(tag.remaining)}`,
            )}
          />
        )}
      </Panel>
      {warning && <ObstacleNotice obstacle={warning} />}
      {matchCount > 0 && tags.length === 0 && (
        <Notice text="You have no tags on. Set an intent to find new people." />
      )}
      {matchCount > 0 && (
        <AppText kind="label" tone="muted">
          {plural(matchCount, 'match', 'matches')} nearby
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // With large text, the button drops to a line of its own.
  state: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
});

export default ScanStatus;
