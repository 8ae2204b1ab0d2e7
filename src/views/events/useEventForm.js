import {eventFields, withTimesInOrder} from '@earshot/contract/event';
import {splitTags, tagListSchema} from '@earshot/contract/tag';
import dayjs from 'dayjs';
import {pick} from 'es-toolkit/object';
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

  // A field that was not touched here must not undo another phone's change. It
  // follows that change, and is not sent.
  const [touched] = useState(() => new Set());

  const form = useCheckedForm({
    schema: formSchema,
    defaultValues,
    toThunk: fields =>
      isNew
        ? createEvent({...fields, id})
        : updateEvent(id, pick(fields, [...touched])),
    onDone: () => onSaved(id),
  });
  const {watch, resetField} = form;

  useEffect(
    () =>
      watch((values, {name, type}) => type === 'change' && touched.add(name))
        .unsubscribe,
    [watch, touched],
  );

  useEffect(() => {
    Object.entries(event ? valuesOf(event) : {})
      .filter(([name]) => !touched.has(name))
      .forEach(([name, defaultValue]) => resetField(name, {defaultValue}));
  }, [event, resetField, touched]);

  return form;
};

export {useEventForm};
