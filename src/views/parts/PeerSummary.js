import Avatar from './Avatar';
import Caption from './Caption';
import Line from './Line';

const PeerSummary = ({match, detail = match.peerHeadline, children}) => (
  <Line>
    <Avatar name={match.peerName} />
    <Caption title={match.peerName} detail={detail} detailLines={2} />
    {children}
  </Line>
);

export default PeerSummary;
