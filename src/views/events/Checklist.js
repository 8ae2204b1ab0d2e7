import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {hasEnded} from '../../matching/anchors';
import {
  selectIsCodeShared,
  selectWasAnchorHeard,
} from '../../redux/reducers/organiserReducer';
import {useNow} from '../hooks/useNow';
import AppText from '../parts/AppText';
import Icon from '../parts/Icon';
import Panel from '../parts/Panel';
import Row from '../parts/Row';
import {plural} from '../wording';

const useSteps = ({id: eventId, anchors}) => {
  const hasBeacon = anchors.length > 0;
  const isEachHeard = useSelector(state =>
    anchors.every(({namespace}) =>
      selectWasAnchorHeard(state, {eventId, namespace}),
    ),
  );
  const isShared = useSelector(state => selectIsCodeShared(state, eventId));

  return [
    {
      title: 'Get a beacon',
      help: 'A small Bluetooth transmitter that tells phones they are at your event. Any that sends Eddystone-UID will do.',
      isDone: hasBeacon,
    },
    {
      title: 'Register it',
      help: "You need its beacon ID, from the beacon's own app.",
      isDone: hasBeacon,
    },
    {
      title: 'Hear it',
      help: "Copy each beacon's namespace into its own app, then stand near it with this phone.",
      isDone: hasBeacon && isEachHeard,
    },
    {
      title: 'Share the link',
      help: 'Send it before the day, and put the picture on a slide.',
      isDone: isShared,
    },
  ];
};

const Step = ({title, help, isDone}) => (
  <Row
    accessible
    aria-label={isDone ? `${title}: done` : `${title}: to do. ${help}`}
    style={styles.step}>
    <Icon
      name={isDone ? 'check-circle' : 'radio-button-unchecked'}
      tone={isDone ? 'success' : 'muted'}
    />
    <View style={styles.text}>
      <AppText tone={isDone ? 'muted' : 'text'}>{title}</AppText>
      {!isDone && (
        <AppText kind="detail" tone="muted">
          {help}
        </AppText>
      )}
    </View>
  </Row>
);

// What the organiser has left to do before the event.
const Checklist = ({event}) => {
  const now = useNow();
  const steps = useSteps(event);
  const stepsLeft = steps.filter(step => !step.isDone).length;
  if (stepsLeft === 0 || hasEnded(event, now)) {
    return null;
  }

  return (
    <Panel>
      <AppText role="heading" kind="heading">
        {`${plural(stepsLeft, 'step')} left`}
      </AppText>
      {steps.map(step => (
        <Step key={step.title} {...step} />
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  step: {alignItems: 'flex-start'},
  text: {flex: 1},
});

export default Checklist;
