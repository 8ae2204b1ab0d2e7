import {replaceTags} from '../../redux/actions/intentActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import IconLabel from '../parts/IconLabel';
import Panel from '../parts/Panel';
import {atLeast, formatMatches} from './roomWording';

const listOf = tags =>
  tags.length > 1
    ? `${tags.slice(0, -1).join(', ')} and ${tags.at(-1)}`
    : tags[0];

// With no-break spaces, so that a narrow button wraps after the colon.
const unbroken = text => text.replace(/ /g, '\u00A0');

const WORDING = {
  keep: {
    reason: 'Fewer tags match more people here.',
    change: tags => `Keep only ${listOf(tags)}`,
  },
  add: {
    reason: 'One more tag matches more people here.',
    change: tags => `Add ${tags.at(-1)}`,
  },
  switch: {
    reason: 'People here are open to something else.',
    change: tags => `Switch to ${listOf(tags)}`,
  },
};

const Advice = ({advice: {kind, tags, matchCount}, room, isMainAction}) => {
  const {run, isBusy} = useTask();
  const {reason, change} = WORDING[kind];
  const count = atLeast(room, formatMatches(matchCount));
  return (
    <Panel>
      <IconLabel icon="lightbulb-outline" text={reason} />
      <ActionButton
        kind={isMainAction ? 'solid' : 'outline'}
        label={`${change(tags)}: ${unbroken(count)}`}
        isBusy={isBusy}
        onPress={() => run(replaceTags(tags))}
      />
    </Panel>
  );
};

export default Advice;
