import {useFormState} from 'react-hook-form';
import ErrorText from '../parts/ErrorText';
import FormField from '../parts/FormField';
import FormPage from '../parts/FormPage';
import Panel from '../parts/Panel';
import ReasonField from './ReasonField';
import ReportPreview from './ReportPreview';

// What every report asks. `subject` is the report's kind and what it is about.
// `children` come first, since the reasons alone fill a small screen.
const ReportForm = ({form, subject, title, footer, children}) => {
  const {errors} = useFormState({control: form.control});
  // The question itself may be scrolled out of view.
  const isUnanswered = Boolean(errors.reason || errors.messages);

  return (
    <FormPage
      form={form}
      title={title}
      submitLabel="Send report"
      footer={
        <>
          {footer}
          {isUnanswered && (
            <ErrorText text="A question above needs an answer." />
          )}
        </>
      }>
      {children}
      <ReasonField form={form} kind={subject.kind} />
      <Panel>
        <FormField
          form={form}
          name="details"
          label="What happened? (optional)"
          multiline
        />
      </Panel>
      <ReportPreview report={{...subject, ...form.watch()}} />
    </FormPage>
  );
};

export default ReportForm;
