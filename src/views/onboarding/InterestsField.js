import {limits} from '@earshot/contract/limits';
import {INTERESTS} from '@earshot/contract/profile';
import {useController} from 'react-hook-form';
import {useDispatch} from 'react-redux';
import {toastShown} from '../../redux/reducers/deviceReducer';
import ChipChoices from '../parts/ChipChoices';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';

const InterestsField = ({form}) => {
  const dispatch = useDispatch();
  const {field} = useController({control: form.control, name: 'interests'});

  // The list is longer than the screen, so a message under it could be missed.
  const change = interests =>
    interests.length > limits.interests
      ? dispatch(toastShown(`Choose at most ${limits.interests} interests.`))
      : field.onChange(interests);

  return (
    <Panel>
      <TitleAndDetail
        title="Interests"
        detail={`Shared interests make a match stronger. ${field.value.length} of ${limits.interests} chosen.`}
      />
      <ChipChoices options={INTERESTS} chosen={field.value} onChange={change} />
    </Panel>
  );
};

export default InterestsField;
