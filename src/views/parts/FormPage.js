import DiscardGuard from './DiscardGuard';
import Page from './Page';
import SubmitButton from './SubmitButton';

const FormPage = ({form, submitLabel = 'Save', children, ...props}) => (
  <Page footer={<SubmitButton form={form} label={submitLabel} />} {...props}>
    {children}
    <DiscardGuard form={form} />
  </Page>
);

export default FormPage;
