import {eventFields, withTimesInOrder} from '@earshot/contract/event';
import {splitTags, tagListSchema} from '@earshot/contract/tag';
import dayjs from 'dayjs';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {z} from 'zod';
import {
  createEvent,
  newEventId,
  updateEvent,
} from '../../redux/actions/organiserActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import {useServices} from '../hooks/useServices';

const USUAL_HOURS = 8;

const formSchema = withTimesInOrder(
  eventFields.extend({
    tags: z.string().transform(splitTags).pipe(tagListSchema),
  }),
);

const blankEvent = now => {
  const start = dayjs(now).startOf('hour');
  return {
    name: '',
    startsAt: start.toISOString(),
    endsAt: start.add(USUAL_HOURS, 'hour').toISOString(),
    isPrivate: false,
    tags: [],
  };
};

const valuesOf = ({name, startsAt, endsAt, isPrivate, tags}) => ({
  name,
  startsAt,
  endsAt,
  isPrivate,
  tags: tags.join(', '),
});

// The form that edits `event`, or that makes a new one when there is none.
const useEventForm = (event, onSaved) => {
  const dispatch = useDispatch();
  const {clock} = useServices();
  const [{isNew, id, defaultValues}] = useState(() => ({
    isNew: !event,
    id: event?.id ?? dispatch(newEventId()),
    defaultValues: valuesOf(event ?? blankEvent(clock.now())),
  }));

  const form = useCheckedForm({
    schema: formSchema,
    defaultValues,
    toThunk: fields =>
      isNew ? createEvent({...fields, id}) : updateEvent(id, edited(fields)),
    onDone: () => onSaved(id),
  });
  const {
    reset,
    formState: {dirtyFields},
  } = form;

  // A field that was not touched here must not undo another phone's change. It
  // follows that change, and is not sent.
  const edited = fields =>
    Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name]),
    );
  useEffect(() => {
    if (event) {
      reset(valuesOf(event), {
        keepDirtyValues: true,
        keepErrors: true,
        keepIsSubmitted: true,
      });
    }
  }, [event, reset]);

  return form;
};

export {useEventForm};
