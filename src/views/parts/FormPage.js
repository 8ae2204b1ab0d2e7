import {useFormState} from 'react-hook-form';
import DiscardGuard from './DiscardGuard';
import Page from './Page';
import SubmitButton from './SubmitButton';

// `footer` stays in view above the submit button.
const FormPage = ({form, submitLabel = 'Save', footer, children, ...props}) => {
  const {isDirty} = useFormState({control: form.control});
  return (
    <Page
      footer={
        <>
          {footer}
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
      {...props}>
      {children}
      <DiscardGuard isDirty={isDirty} isSaved={form.isSaved} />
    </Page>
  );
};

export default FormPage;
