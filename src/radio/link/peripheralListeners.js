// Each central that subscribes to our service becomes a session.
const createPeripheralListeners = ({
  peripheral,
  canAccept,
  startSession,
  onBluetoothEvent,
}) => {
  const links = new Map();

  const onUnsubscribe = centralId => links.get(centralId)?.drop();

  const onSubscribe = (centralId, maxPayload) => {
    onBluetoothEvent();
    onUnsubscribe(centralId);
    if (!canAccept()) {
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
      startSession(pipe, {isDialler: false, deviceId: centralId}),
    );
  };

  const onBytes = (centralId, chunk) => {
    links.get(centralId)?.receive(chunk);
    onBluetoothEvent();
  };

  return {onSubscribe, onUnsubscribe, onBytes};
};

export {createPeripheralListeners};
