import {useSelector} from 'react-redux';
import {selectIsInRange, selectMatch} from '../../redux/reducers/matchReducer';
import {selectIsStealth} from '../../redux/reducers/preferenceReducer';
import {selectObstacle} from '../../redux/selectors';
import EmptyState from '../parts/EmptyState';
import Page from '../parts/Page';
import {OBSTACLES} from '../radar/obstacles';

const STEALTH = {
  title: 'Stealth is on',
  text: 'Nothing passes between your phones until you turn stealth off on Radar.',
};

// What on this phone keeps it from reaching anyone, as `{title, text}`.
const selectOwnObstacle = state =>
  selectIsStealth(state) ? STEALTH : OBSTACLES[selectObstacle(state)];

// Hands a screen the match that its route names, which can be removed or
// blocked while the screen is still in the stack. `obstacle` is given when the
// reason for being out of range lies with this phone.
const withMatch = Screen => {
  const ScreenWithMatch = props => {
    const {peerKey} = props.route.params;
    const match = useSelector(state => selectMatch(state, peerKey));
    const isInRange = useSelector(state => selectIsInRange(state, peerKey));
    const obstacle = useSelector(selectOwnObstacle);

    return match && !match.isBlocked ? (
      <Screen
        {...props}
        match={match}
        isInRange={isInRange}
        obstacle={isInRange ? null : obstacle}
      />
    ) : (
      <Page title="Match">
        <EmptyState
          icon="person-off"
          title="No longer here"
          text="You removed or blocked this person."
        />
      </Page>
    );
  };
  return ScreenWithMatch;
};

export {withMatch};
