import {createLog} from '../../src/utils/log';
import {createDisk} from './disk';
import {createForegroundService} from './foregroundService';
import {createLinks} from './links';
import {createNotificationTray} from './notificationTray';
import {createWatched} from './watched';

// After a kill, whatever the dead app still calls goes nowhere.
const whileAlive = (run, service) =>
  Object.fromEntries(
    Object.entries(service).map(([name, method]) => [
      name,
      (...args) => (run.isAlive ? method(...args) : new Promise(() => {})),
    ]),
  );

const createPermissions = ({permissions, answers, log}) => ({
  check: async subject => permissions[subject],
  request: async subject => {
    log.push({asked: subject});
    if (permissions[subject] === 'denied') {
      permissions[subject] = answers[subject];
    }
    return permissions[subject];
  },
  openSettings: async page => log.push({openedSettings: page}),
});

const createScreenLock = system => ({
  isAvailable: async () => system.answers.hasPasscode,
  enable: async () => system.answers.isOwner,
  unlock: async () => system.answers.isOwner,
  disable: async () => {},
  hideFromAppSwitcher: async isHidden =>
    (system.isHiddenFromAppSwitcher = isHidden),
});

const createSharing = ({log}) => ({
  copy: async text => log.push({copied: text}),
  shareText: async text => log.push({sharedText: text}),
  shareVCard: async text => log.push({sharedVCard: text}),
  shareImage: async png => log.push({sharedImage: png}),
  openUrl: async url => log.push({openedUrl: url}),
});

// A whole phone in the simulated air. It outlives the app: `launch` gives one
// run of the app its services, and `kill` ends that run without warning.
const createSimulatedPhone = ({
  air,
  clock,
  disk = createDisk(),
  log = [],
  ...hardware
}) => {
  const handset = air.addHandset(hardware);
  const {device} = handset;
  const tray = createNotificationTray(clock);
  const links = createLinks();
  const online = createWatched(true);
  const onScreen = createWatched(true);
  const system = {
    permissions: {bluetooth: 'denied', notifications: 'denied'},
    // How the person holding the phone answers its prompts.
    answers: {
      bluetooth: 'granted',
      notifications: 'granted',
      hasPasscode: true,
      isOwner: true,
    },
    // What the app has handed to the rest of the phone.
    log,
    isHiddenFromAppSwitcher: false,
    vibrations: 0,
    get isServiceRunning() {
      return device.isServiceRunning;
    },
    clockOffset: device.clockOffset,
  };
  let run = {isAlive: false};

  const endRun = () => {
    run.isAlive = false;
    tray.releaseApp();
    links.releaseApp();
    online.dropWatchers();
    onScreen.dropWatchers();
  };

  const kill = () => {
    endRun();
    handset.releaseApp();
  };

  // iOS only. `relaunch` is called after the next Bluetooth event.
  const evict = relaunch => {
    endRun();
    handset.evictApp(relaunch);
  };

  const launch = () => {
    kill();
    const thisRun = {isAlive: true, log: createLog({clock})};
    const guard = service => whileAlive(thisRun, service);
    const {setTimeout, clearTimeout} = device.timers;
    run = thisRun;
    return {
      platform: device.platform,
      clock: {
        now: () => clock.now() + system.clockOffset,
        ...guard({setTimeout, clearTimeout}),
      },
      central: guard(handset.central),
      peripheral: guard(handset.peripheral),
      keystore: guard(disk.keystore),
      openKeyValue: name => guard(disk.openKeyValue(name)),
      network: {watch: online.watch},
      appState: {watch: onScreen.watch},
      notifications: guard(tray.service),
      foregroundService: guard(
        createForegroundService({device, system, onScreen}),
      ),
      wakeLock: guard(handset.wakeLock),
      permissions: createPermissions(system),
      screenLock: createScreenLock(system),
      sharing: createSharing(system),
      links: links.service,
      vibration: {pulse: () => (system.vibrations += 1)},
      log: thisRun.log,
    };
  };

  return {
    device,
    disk,
    system,
    tray,
    launch,
    kill,
    openLink: links.open,
    readLog: () => run.log.read(),
    evict,
    isOnline: online.get,
    setOnline: online.set,
    setInRoom: handset.setInRoom,
    walkTo: handset.walkTo,
    setBluetooth: handset.setBluetooth,
    setOnScreen: isOnScreen => {
      handset.setOnScreen(isOnScreen);
      onScreen.set(isOnScreen);
    },
  };
};

export {createSimulatedPhone};
