import Caption from '../parts/Caption';
import EmailField from '../parts/EmailField';
import FormField from '../parts/FormField';
import Panel from '../parts/Panel';

const ContactFields = ({form, title}) => (
  <Panel>
    <Caption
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
