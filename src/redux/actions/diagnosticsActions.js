import dayjs from 'dayjs';
import {version} from '../../../package.json';
import {
  selectIsOnline,
  selectMayNotify,
  selectMayUseBluetooth,
} from '../reducers/deviceReducer';
import {selectIsStealth} from '../reducers/preferenceReducer';
import {selectRadioStatus} from '../reducers/radioReducer';
import {shareText} from './deviceActions';

const yesOrNo = isSo => (isSo ? 'yes' : 'no');

const formatLine = ({time, text}) =>
  `${dayjs(time).format('HH:mm:ss')} ${text}`;

// How things stand, for someone who is looking for a fault. It must stay fit to
// send to a stranger: no name, tag, message, key, id or address.
const readDiagnostics =
  () =>
  (dispatch, getState, {log, platform}) => {
    const state = getState();
    const {bluetooth, scanError, cannotAdvertise} = selectRadioStatus(state);
    const {lines, counts} = log.read();
    return {
      facts: Object.entries({
        Version: version,
        System: platform,
        Bluetooth: bluetooth,
        'Bluetooth allowed': yesOrNo(selectMayUseBluetooth(state)),
        'Notifications allowed': yesOrNo(selectMayNotify(state)),
        'Scan error': scanError ?? 'none',
        'Advert failing': yesOrNo(cannotAdvertise),
        Stealth: yesOrNo(selectIsStealth(state)),
        Online: yesOrNo(selectIsOnline(state)),
      }),
      counts: Object.entries(counts).sort(),
      lines: lines.map(formatLine).reverse(),
    };
  };

const shareDiagnostics = ({facts, counts, lines}) =>
  shareText(
    [
      'Earshot diagnostics',
      ...[...facts, ...counts].map(([name, value]) => `${name}: ${value}`),
      '',
      ...lines,
    ].join('\n'),
  );

export {readDiagnostics, shareDiagnostics};
