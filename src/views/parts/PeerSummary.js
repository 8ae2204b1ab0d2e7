import {maskObscenity} from '../../utils/maskObscenity';
import {useHasLargeText} from '../hooks/useHasLargeText';
import Avatar from './Avatar';
import Row from './Row';
import TitleAndDetail from './TitleAndDetail';

const PeerSummary = ({
  match,
  detail = maskObscenity(match.peerHeadline),
  children,
}) => {
  // With large text, a name needs a line to itself.
  const hasLargeText = useHasLargeText();
  return (
    <Row wraps={hasLargeText}>
      <Avatar name={match.peerName} colourKey={match.peerKey} />
      <TitleAndDetail title={match.peerName} detail={detail} maxLines={2} />
      {children}
    </Row>
  );
};

export default PeerSummary;
