import {becomeOrganiser} from '../../redux/actions/profileActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import EmptyState from '../parts/EmptyState';
import Page from '../parts/Page';

const BecomeOrganiser = () => {
  const {run, isBusy} = useTask();
  return (
    <Page
      title="Organiser console"
      footer={
        <ActionButton
          label="Become an organiser"
          isBusy={isBusy}
          onPress={() => run(becomeOrganiser())}
        />
      }>
      <EmptyState
        icon="podcasts"
        title="Running an event?"
        text="Put a Bluetooth beacon in the room, and every match there carries your event's name. You see how many matches were made, and never who made them."
      />
    </Page>
  );
};

export default BecomeOrganiser;
