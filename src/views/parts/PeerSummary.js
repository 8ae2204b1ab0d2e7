import {useWindowDimensions} from 'react-native';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import Avatar from './Avatar';
import Caption from './Caption';
import Line from './Line';

const PeerSummary = ({match, detail = match.peerHeadline, children}) => {
  // With large text, a name needs a line to itself.
  const hasLargeText = useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
  return (
    <Line wraps={hasLargeText}>
      <Avatar name={match.peerName} />
      <Caption title={match.peerName} detail={detail} maxLines={2} />
      {children}
    </Line>
  );
};

export default PeerSummary;
