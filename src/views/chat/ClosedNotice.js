import NextStep from '../connections/NextStep';
import {useNow} from '../hooks/useNow';
import InfoRow from '../parts/InfoRow';
import Panel from '../parts/Panel';

const ClosedNotice = ({match, isInRange}) => {
  const now = useNow();
  return (
    <Panel>
      <InfoRow
        icon="lock-outline"
        title="This chat is closed"
        detail="It opens when a new request is accepted."
      />
      <NextStep match={match} isInRange={isInRange} now={now} />
    </Panel>
  );
};

export default ClosedNotice;
