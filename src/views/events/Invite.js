import {useRef} from 'react';
import {useDispatch} from 'react-redux';
import {
  copyEventCode,
  linkForCode,
  shareEventPicture,
  shareEventText,
} from '../../redux/actions/eventSharingActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import ButtonRow from '../parts/ButtonRow';
import CopyableValue from './CopyableValue';
import {inviteText} from './eventWording';
import Poster from './Poster';

// An event's code in its three forms: a picture, a link, and the code itself.
const Invite = ({event, code}) => {
  const link = useDispatch()(linkForCode(code));
  const poster = useRef(null);
  const {run, isBusy} = useTask();
  const invite = {eventId: event.id, code, link};

  return (
    <>
      <Poster ref={poster} name={event.name} code={code} link={link} />
      <ButtonRow>
        <ActionButton
          label="Share picture"
          disabled={isBusy}
          onPress={() => run(shareEventPicture(invite, poster.current.drawPng))}
        />
        <ActionButton
          kind="outline"
          label="Share link"
          disabled={isBusy}
          onPress={() => run(shareEventText(invite, inviteText(event, invite)))}
        />
      </ButtonRow>
      <CopyableValue
        label="Event code"
        value={code}
        kind="title"
        copy={() => copyEventCode(invite)}
      />
    </>
  );
};

export default Invite;
