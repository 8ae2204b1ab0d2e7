import {shareEventResult} from '../../redux/actions/eventSharingActions';
import {useNow} from '../hooks/useNow';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import IconButton from '../parts/IconButton';
import InfoRow from '../parts/InfoRow';
import {plural} from '../wording';
import {resultText} from './eventWording';

const wordingOf = (count, hasFailed) =>
  count === undefined
    ? {title: 'Matches', detail: hasFailed ? 'Could not count.' : 'Counting…'}
    : {
        title: plural(count, 'match', 'matches'),
        detail: 'Phones report them when online.',
      };

const MatchCount = ({event, count, hasFailed, onRecount}) => {
  const hasStarted = Date.parse(event.startsAt) <= useNow();
  const {run, isBusy} = useTask();
  const share = () =>
    run(
      shareEventResult(event.id, matchCount => resultText(event, matchCount)),
    );

  return (
    <>
      <InfoRow icon="group" {...wordingOf(count, hasFailed)}>
        <IconButton icon="refresh" label="Count again" onPress={onRecount} />
      </InfoRow>
      {hasStarted && (
        <ActionButton
          kind="outline"
          label="Share result"
          isBusy={isBusy}
          onPress={share}
        />
      )}
    </>
  );
};

export default MatchCount;
