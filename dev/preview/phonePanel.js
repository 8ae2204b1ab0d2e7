import {createSimulatedPhone} from '../standIns/simulatedPhone';
import {openBrowserDisk} from './browserDisk';
import {button, spaced, toggle} from './controls';

const TITLES = {android: 'Android phone', ios: 'iPhone'};

// As a trip to the phone's settings and back.
const setPermission = (phone, isAllowed) => {
  phone.setOnScreen(false);
  phone.system.permissions.bluetooth = isAllowed ? 'granted' : 'blocked';
  phone.setOnScreen(true);
};

const controlsFor = (phone, frame) => {
  const restart = () => {
    phone.kill();
    frame.contentWindow.location.reload();
  };
  const reset = () => {
    phone.disk.erase();
    restart();
  };
  // eslint-disable-next-line no-alert
  const openLink = () => phone.openLink(prompt('Event link') ?? '');
  return [
    toggle('In the room', true, phone.setInRoom),
    toggle('Bluetooth', true, phone.setBluetooth),
    toggle('Internet', true, phone.setOnline),
    toggle('Permission', true, isAllowed => setPermission(phone, isAllowed)),
    toggle('On screen', true, phone.setOnScreen),
    button('Open link', openLink),
    button('Restart', restart),
    button('Reset', reset),
  ];
};

// A simulated phone, and the part of the page that shows and controls it.
const createPhonePanel = ({air, clock}, platform) => {
  const panel = document.getElementById('phone').content.cloneNode(true);
  const [frame, tray, output] = ['iframe', '.tray', 'output'].map(part =>
    panel.querySelector(part),
  );
  const log = {push: entry => (output.value = JSON.stringify(entry))};
  const phone = createSimulatedPhone({
    air,
    clock,
    platform,
    log,
    disk: openBrowserDisk(platform),
  });
  phone.system.permissions = {bluetooth: 'granted', notifications: 'granted'};

  Object.assign(frame, {name: platform, title: TITLES[platform]});
  panel.querySelector('section').ariaLabel = TITLES[platform];
  panel.querySelector('h2').append(TITLES[platform]);
  panel.querySelector('.controls').append(...spaced(controlsFor(phone, frame)));
  phone.tray.shown.watch(notifications =>
    tray.replaceChildren(
      ...notifications.map(each =>
        button(`${each.title}: ${each.body}`, () => phone.tray.press(each)),
      ),
    ),
  );
  return {phone, panel};
};

export {createPhonePanel};
