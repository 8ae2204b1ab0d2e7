// The peripheral's listeners: each central that subscribes becomes a call.
const createAnswering = ({peripheral, switchboard, isOnAir}) => {
  const links = new Map();

  const onUnsubscribe = centralId => links.get(centralId)?.drop();

  const onSubscribe = (centralId, maxPayload) => {
    onUnsubscribe(centralId);
    if (!isOnAir() || switchboard.isFull()) {
      return;
    }
    const pipe = {
      maxPayload,
      send: chunk => peripheral.notify(centralId, chunk),
      // All that a peripheral can do is to stop listening.
      hangUp: () => links.delete(centralId),
    };
    links.set(
      centralId,
      switchboard.start(pipe, {isDialler: false, sighting: null}),
    );
  };

  return {
    onSubscribe,
    onUnsubscribe,
    onBytes: (centralId, chunk) => links.get(centralId)?.receive(chunk),
  };
};

export {createAnswering};
