// Android starts the service only while the app is on screen. As in the real
// service, a start that comes too late waits until it is on screen again.
const createForegroundService = ({device, system, onScreen}) => {
  let isWanted = false;
  const update = () => {
    device.isServiceRunning =
      isWanted && (device.isServiceRunning || device.isOnScreen);
  };
  onScreen.watch(update);

  return {
    start: async () => {
      isWanted = true;
      update();
    },
    stop: async () => {
      isWanted = false;
      update();
    },
    watchStealthPresses: listener => {
      system.pressStealthAction = listener;
      return () => (system.pressStealthAction = null);
    },
  };
};

export {createForegroundService};
