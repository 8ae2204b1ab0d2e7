import {Unreachable, nullOn} from './apiErrors';

const queryOf = values =>
  Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

const createEventApi = ({call}) => {
  // When no answer comes, the server may still have acted. Every change is safe
  // to repeat, so asking once more is the quickest way to learn the outcome.
  const change = (...request) =>
    call(...request).catch(error => {
      if (error instanceof Unreachable) {
        return call(...request);
      }
      throw error;
    });

  return {
    getPublicEvents: page => call('GET', `/events/public?${queryOf(page)}`),
    unlockEvent: code => call('POST', '/events/unlock', {code}),
    refreshEvents: async events =>
      (await call('POST', '/events/refresh', {events})).events,
    countMatch: ({eventId, receipt}) =>
      call('POST', '/events/matches', {eventId, receipt}),

    getOwnEvents: async () => (await call('GET', '/events')).events,
    getMatchCount: async id =>
      (await call('GET', `/events/${id}/stats`)).matchCount,
    createEvent: event => change('POST', '/events', event),
    updateEvent: (id, changes) => change('PUT', `/events/${id}`, changes),
    deleteEvent: id => change('DELETE', `/events/${id}`).catch(nullOn(404)),
    renewEventCode: id => change('POST', `/events/${id}/code`),
    addAnchor: anchor => change('POST', '/anchors', anchor),
    removeAnchor: (eventId, id) =>
      change('DELETE', `/events/${eventId}/anchors/${id}`).catch(nullOn(404)),
  };
};

export {createEventApi};
