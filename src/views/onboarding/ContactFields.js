import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {selectLoginEmail} from '../../redux/reducers/profileReducer';
import ActionButton from '../parts/ActionButton';
import EmailField from '../parts/EmailField';
import FormField from '../parts/FormField';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';

const ContactFields = ({form, title}) => {
  const loginEmail = useSelector(selectLoginEmail);
  const contactEmail = useWatch({control: form.control, name: 'contactEmail'});

  // The sign-in e-mail becomes a contact only by the user's choice.
  const fillInLoginEmail = () =>
    form.setValue('contactEmail', loginEmail, {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <Panel>
      <TitleAndDetail
        title={title}
        detail="Someone sees these only after you have both agreed to swap."
      />
      <EmailField form={form} name="contactEmail" label="Contact e-mail" />
      {loginEmail && !contactEmail && (
        <ActionButton
          kind="outline"
          label={`Use ${loginEmail}`}
          onPress={fillInLoginEmail}
        />
      )}
      <FormField
        form={form}
        name="contactPhone"
        label="Phone"
        inputMode="tel"
        autoComplete="tel"
      />
    </Panel>
  );
};

export default ContactFields;
