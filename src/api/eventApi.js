import {nullOn} from './apiErrors';

const createEventApi = ({call, signedIn}) => ({
  getPublicEvents: etag =>
    signedIn({method: 'GET', path: '/events/public', etag}),
  unlockEvent: code => call('POST', '/events/unlock', {code}),
  getOwnEvents: async () => (await call('GET', '/events')).events,
  createEvent: event => call('POST', '/events', event),
  updateEvent: (id, event) => call('PUT', `/events/${id}`, event),
  deleteEvent: id => call('DELETE', `/events/${id}`).catch(nullOn(404)),
  renewEventCode: id => call('POST', `/events/${id}/code`),
  getEventStats: id => call('GET', `/events/${id}/stats`),
  addAnchor: anchor => call('POST', '/anchors', anchor),
  removeAnchor: (eventId, id) =>
    call('DELETE', `/events/${eventId}/anchors/${id}`).catch(nullOn(404)),

  countMatch: ({eventId, receipt}) =>
    call('POST', `/events/${eventId}/matches`, {receipt}),
});

export {createEventApi};
