import {useAnnounced} from '../hooks/useAnnounced';
import AppText from './AppText';

const ErrorText = ({text}) => {
  useAnnounced(text);
  return (
    Boolean(text) && (
      <AppText role="alert" kind="detail" tone="danger">
        {text}
      </AppText>
    )
  );
};

export default ErrorText;
