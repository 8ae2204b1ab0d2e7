import {limits} from '@earshot/contract/limits';
import {useSelector} from 'react-redux';
import {hasEnded} from '../../matching/anchors';
import {fetchOwnEvents} from '../../redux/actions/organiserActions';
import {selectOwnEvent} from '../../redux/reducers/organiserReducer';
import {useDialog} from '../hooks/useDialog';
import {useServices} from '../hooks/useServices';
import ConfirmDialog from '../parts/ConfirmDialog';
import FormField from '../parts/FormField';
import FormPage from '../parts/FormPage';
import Panel from '../parts/Panel';
import AudienceField from './AudienceField';
import {timesWithYear} from './eventWording';
import TimeField from './TimeField';
import {useEventForm} from './useEventForm';
import {useRefresh} from './useRefresh';

const EventFormScreen = ({navigation, route}) => {
  const {eventId} = route.params;
  const {clock} = useServices();
  const event = useSelector(state => selectOwnEvent(state, eventId));
  const pastDialog = useDialog();
  const form = useEventForm(event, savedId =>
    navigation.popTo('ownEvent', {eventId: savedId}),
  );
  useRefresh(fetchOwnEvents);

  const submit = form.handleSubmit(fields =>
    form.getFieldState('endsAt').isDirty && hasEnded(fields, clock.now())
      ? pastDialog.open()
      : form.submit(),
  );

  return (
    <FormPage
      form={{...form, submit}}
      title={eventId ? 'Edit event' : 'New event'}>
      <Panel>
        <FormField
          form={form}
          name="name"
          label="Event name"
          autoCapitalize="words"
        />
        <TimeField form={form} name="startsAt" label="Starts" />
        <TimeField form={form} name="endsAt" label="Ends" />
        <FormField
          form={form}
          name="tags"
          label="Suggested tags"
          hint={`Optional. Up to ${limits.activeTags}, with commas between. Attendees see them first, and a room that shares its words gets more matches.`}
          autoCapitalize="none"
        />
      </Panel>
      <AudienceField form={form} wasPublic={event?.isPrivate === false} />
      <ConfirmDialog
        {...pastDialog.props}
        kind="solid"
        title="Save an event in the past?"
        text={`${timesWithYear(form.getValues())} is already over, so no match will carry this event.`}
        confirmLabel="Save anyway"
        onConfirm={form.submit}
      />
    </FormPage>
  );
};

export default EventFormScreen;
