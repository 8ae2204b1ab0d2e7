import dayjs from 'dayjs';

const BrowserDateTimePicker = ({label, value, onChange}) => (
  <input
    type="datetime-local"
    aria-label={label}
    value={dayjs(value).format('YYYY-MM-DDTHH:mm')}
    onChange={({target}) => target.value && onChange(Date.parse(target.value))}
  />
);

export default BrowserDateTimePicker;
