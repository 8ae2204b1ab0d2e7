import {profileSchema} from '@earshot/contract/profile';
import {useSelector} from 'react-redux';
import {saveProfile} from '../../redux/actions/profileActions';
import {selectProfile} from '../../redux/reducers/profileReducer';
import {useCheckedForm} from '../hooks/useCheckedForm';

const useProfileForm = ({toThunk = saveProfile, onDone}) => {
  const profile = useSelector(selectProfile);
  return useCheckedForm({
    schema: profileSchema,
    defaultValues: {
      displayName: profile?.displayName ?? '',
      headline: profile?.headline ?? '',
      interests: profile?.interests ?? [],
      contactEmail: profile?.contactEmail ?? '',
      contactPhone: profile?.contactPhone ?? '',
    },
    toThunk,
    onDone,
  });
};

export {useProfileForm};
