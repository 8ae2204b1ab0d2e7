import {useAnnounced} from '../hooks/useAnnounced';
import Words from './Words';

const ErrorText = ({text}) => {
  useAnnounced(text);
  return (
    Boolean(text) && (
      <Words role="alert" kind="detail" tone="danger">
        {text}
      </Words>
    )
  );
};

export default ErrorText;
