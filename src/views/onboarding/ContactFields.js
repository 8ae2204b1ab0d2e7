import EmailField from '../parts/EmailField';
import FormField from '../parts/FormField';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';

const ContactFields = ({form, title}) => (
  <Panel>
    <TitleAndDetail
      title={title}
      detail="Someone sees these only after you have both agreed to swap."
    />
    <EmailField form={form} name="contactEmail" label="Contact e-mail" />
    <FormField
      form={form}
      name="contactPhone"
      label="Phone"
      inputMode="tel"
      autoComplete="tel"
    />
  </Panel>
);

export default ContactFields;
