import {StyleSheet} from 'react-native';
import {spacing} from '../../assets/spacing';
import AppText from '../parts/AppText';
import Avatar from '../parts/Avatar';
import BandBadge from '../parts/BandBadge';
import IconLabel from '../parts/IconLabel';
import Panel from '../parts/Panel';
import Row from '../parts/Row';

const STATES = {
  active: {icon: 'bluetooth', text: 'In range', tone: 'success'},
  out_of_range: {icon: 'bluetooth-disabled', text: 'Out of range'},
  expired: {icon: 'history', text: 'Out of range · Expired'},
};

const MatchPortrait = ({match, state}) => (
  <Panel style={styles.portrait}>
    <Avatar name={match.peerName} size={92} />
    <AppText role="heading" kind="title" isCentred style={styles.text}>
      {match.peerName}
    </AppText>
    {Boolean(match.peerHeadline) && (
      <AppText kind="detail" tone="muted" isCentred style={styles.text}>
        {match.peerHeadline}
      </AppText>
    )}
    <Row wraps style={styles.standing}>
      <BandBadge band={match.band} />
      <IconLabel {...STATES[state]} />
    </Row>
  </Panel>
);

const styles = StyleSheet.create({
  portrait: {alignItems: 'center', gap: spacing.small},
  text: {alignSelf: 'stretch'},
  standing: {justifyContent: 'center'},
});

export default MatchPortrait;
