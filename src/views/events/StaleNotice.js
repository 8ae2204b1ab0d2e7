import Notice from '../parts/Notice';

const StaleNotice = ({error}) => (
  <Notice
    icon="cloud-off"
    text={`${error} What you see may be out of date, but you can still check your beacons.`}
  />
);

export default StaleNotice;
