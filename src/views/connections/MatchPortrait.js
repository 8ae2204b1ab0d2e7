import {StyleSheet} from 'react-native';
import {spacing} from '../../assets/spacing';
import Avatar from '../parts/Avatar';
import BandBadge from '../parts/BandBadge';
import Line from '../parts/Line';
import Panel from '../parts/Panel';
import Remark from '../parts/Remark';
import Words from '../parts/Words';

const STATES = {
  active: {icon: 'bluetooth', text: 'In range', tone: 'strong'},
  out_of_range: {icon: 'bluetooth-disabled', text: 'Out of range'},
  expired: {icon: 'history', text: 'Out of range · Expired'},
};

const MatchPortrait = ({match, state}) => (
  <Panel style={styles.portrait}>
    <Avatar name={match.peerName} size={92} />
    <Words role="heading" kind="title" isCentred style={styles.text}>
      {match.peerName}
    </Words>
    {Boolean(match.peerHeadline) && (
      <Words kind="detail" tone="muted" isCentred style={styles.text}>
        {match.peerHeadline}
      </Words>
    )}
    <Line wraps style={styles.standing}>
      <BandBadge band={match.band} />
      <Remark {...STATES[state]} />
    </Line>
  </Panel>
);

const styles = StyleSheet.create({
  portrait: {alignItems: 'center', gap: spacing.small},
  text: {alignSelf: 'stretch'},
  standing: {justifyContent: 'center'},
});

export default MatchPortrait;
