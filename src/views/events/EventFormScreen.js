import {eventSchema} from '@earshot/contract/event';
import dayjs from 'dayjs';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {createEvent, updateEvent} from '../../redux/actions/organiserActions';
import {selectOwnEvent} from '../../redux/reducers/organiserReducer';
import {useCheckedForm} from '../hooks/useCheckedForm';
import {useServices} from '../hooks/useServices';
import FormField from '../parts/FormField';
import FormPage from '../parts/FormPage';
import Panel from '../parts/Panel';
import AudienceField from './AudienceField';
import TimeField from './TimeField';

const USUAL_HOURS = 8;

const blankEvent = now => {
  const start = dayjs(now).startOf('hour');
  return {
    name: '',
    startsAt: start.toISOString(),
    endsAt: start.add(USUAL_HOURS, 'hour').toISOString(),
    isPrivate: false,
  };
};

const EventFormScreen = ({navigation, route}) => {
  const {eventId} = route.params;
  const {clock} = useServices();
  const event = useSelector(state => selectOwnEvent(state, eventId));
  const [defaultValues] = useState(() => event ?? blankEvent(clock.now()));
  const form = useCheckedForm({
    schema: eventSchema,
    defaultValues,
    toThunk: fields =>
      eventId ? updateEvent(eventId, fields) : createEvent(fields),
    onDone: saved => navigation.popTo('ownEvent', {eventId: saved.id}),
  });

  return (
    <FormPage form={form} title={eventId ? 'Edit event' : 'New event'}>
      <Panel>
        <FormField
          form={form}
          name="name"
          label="Event name"
          autoCapitalize="words"
        />
        <TimeField form={form} name="startsAt" label="Starts" />
        <TimeField form={form} name="endsAt" label="Ends" />
      </Panel>
      <AudienceField form={form} wasPublic={event?.isPrivate === false} />
    </FormPage>
  );
};

export default EventFormScreen;
