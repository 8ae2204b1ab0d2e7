import {nullOn} from './apiErrors';

const queryOf = values =>
  Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

const createEventApi = ({call}) => ({
  getPublicEvents: page => call('GET', `/events/public?${queryOf(page)}`),
  unlockEvent: code => call('POST', '/events/unlock', {code}),
  refreshEvents: async events =>
    (await call('POST', '/events/refresh', {events})).events,
  countMatch: ({eventId, receipt}) =>
    call('POST', '/events/matches', {eventId, receipt}),

  getOwnEvents: async () => (await call('GET', '/events')).events,
  getMatchCount: async id =>
    (await call('GET', `/events/${id}/stats`)).matchCount,
  createEvent: event => call('POST', '/events', event),
  updateEvent: (id, changes) => call('PUT', `/events/${id}`, changes),
  deleteEvent: id => call('DELETE', `/events/${id}`).catch(nullOn(404)),
  renewEventCode: id => call('POST', `/events/${id}/code`),
  addAnchor: anchor => call('POST', '/anchors', anchor),
  removeAnchor: (eventId, id) =>
    call('DELETE', `/events/${eventId}/anchors/${id}`).catch(nullOn(404)),
});

export {createEventApi};
