import {ScrollView} from 'react-native';
import {useSelector} from 'react-redux';
import {activeTags} from '../../matching/tags';
import {setStealth} from '../../redux/actions/preferenceActions';
import {selectTags} from '../../redux/reducers/intentReducer';
import {selectWaitingCount} from '../../redux/reducers/matchReducer';
import {useNow} from '../hooks/useNow';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import EmptyState from '../parts/EmptyState';
import Icon from '../parts/Icon';
import Notice from '../parts/Notice';
import Panel from '../parts/Panel';
import Row from '../parts/Row';
import {scrolling} from '../parts/scrolling';
import TitleAndDetail from '../parts/TitleAndDetail';
import {plural} from '../wording';
import TagsAndEvents from './TagsAndEvents';

const HiddenState = () => {
  const waiting = useSelector(selectWaitingCount);
  const now = useNow();
  const tags = activeTags(useSelector(selectTags), now);
  const {run} = useTask();
  return (
    <ScrollView {...scrolling}>
      <Panel>
        <Row>
          <Icon name="visibility-off" size={40} tone="text" />
          <TitleAndDetail
            title="You are hidden"
            detail="No one can find or reach you."
          />
        </Row>
        <TagsAndEvents tags={tags} now={now} />
      </Panel>
      {waiting > 0 && (
        <Notice
          icon="schedule"
          text={`${plural(waiting, 'message')} will go when you are visible again.`}
        />
      )}
      <EmptyState
        title="Matching is paused"
        text="Turn stealth off to see who is nearby.">
        <ActionButton
          label="Be visible"
          onPress={() => run(setStealth(false))}
        />
      </EmptyState>
    </ScrollView>
  );
};

export default HiddenState;
