import {StyleSheet} from 'react-native';
import {spacing} from '../../assets/spacing';
import {maskObscenity} from '../../utils/maskObscenity';
import AppText from '../parts/AppText';
import Avatar from '../parts/Avatar';
import BandBadge from '../parts/BandBadge';
import IconLabel from '../parts/IconLabel';
import Panel from '../parts/Panel';
import Row from '../parts/Row';
import {isolated} from '../wording';

const STATES = {
  active: {icon: 'bluetooth', text: 'In range', tone: 'success'},
  out_of_range: {icon: 'bluetooth-disabled', text: 'Out of range'},
  expired: {icon: 'bluetooth-disabled', text: 'Out of range · Expired'},
};

const MatchPortrait = ({match, state, isCurrent, obstacle}) => (
  <Panel style={styles.portrait}>
    <Avatar name={match.peerName} colourKey={match.peerKey} size={92} />
    <AppText role="heading" kind="title" isCentred style={styles.text}>
      {match.peerName}
    </AppText>
    {match.nameChanges.length > 0 && (
      <AppText kind="caption" tone="muted" isCentred style={styles.text}>
        Was called {isolated(match.nameChanges.at(-1).from)}
      </AppText>
    )}
    {Boolean(match.peerHeadline) && (
      <AppText kind="detail" tone="muted" isCentred style={styles.text}>
        {maskObscenity(match.peerHeadline)}
      </AppText>
    )}
    <Row wraps style={styles.status}>
      {isCurrent ? (
        <BandBadge band={match.band} />
      ) : (
        <IconLabel icon="history" text="Earlier match" />
      )}
      {obstacle ? (
        <IconLabel icon="bluetooth-disabled" text={obstacle.title} />
      ) : (
        <IconLabel {...STATES[state]} />
      )}
    </Row>
  </Panel>
);

const styles = StyleSheet.create({
  portrait: {alignItems: 'center', gap: spacing.small},
  text: {alignSelf: 'stretch'},
  status: {justifyContent: 'center'},
});

export default MatchPortrait;
