import Words from './Words';

const ErrorText = ({text}) =>
  Boolean(text) && (
    <Words role="alert" aria-live="polite" kind="detail" tone="danger">
      {text}
    </Words>
  );

export default ErrorText;
