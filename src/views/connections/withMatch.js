import {useSelector} from 'react-redux';
import {selectIsInRange, selectMatch} from '../../redux/reducers/matchReducer';
import EmptyState from '../parts/EmptyState';
import Page from '../parts/Page';

// Hands a screen the match that its route names, which can be removed or
// blocked while the screen is still in the stack.
const withMatch = Screen => {
  const ScreenWithMatch = props => {
    const {peerKey} = props.route.params;
    const match = useSelector(state => selectMatch(state, peerKey));
    const isInRange = useSelector(state => selectIsInRange(state, peerKey));

    return match && !match.isBlocked ? (
      <Screen {...props} match={match} isInRange={isInRange} />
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
