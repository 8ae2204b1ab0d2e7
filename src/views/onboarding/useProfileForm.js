import {profileSchema} from '@earshot/contract/profile';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {refreshProfile, saveProfile} from '../../redux/actions/profileActions';
import {
  EMPTY_PROFILE,
  selectProfile,
} from '../../redux/reducers/profileReducer';
import {useCheckedForm} from '../hooks/useCheckedForm';

const formValuesOf = profile => ({
  displayName: profile.displayName,
  headline: profile.headline,
  interests: profile.interests,
  contactEmail: profile.contactEmail ?? '',
  contactPhone: profile.contactPhone ?? '',
});

// Opens at once on the stored profile. Fields that the user has not changed then
// follow the server's, which another phone may have edited.
const useProfileForm = ({toThunk = saveProfile, onDone}) => {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile) ?? EMPTY_PROFILE;
  const form = useCheckedForm({
    schema: profileSchema,
    defaultValues: formValuesOf(profile),
    toThunk,
    onDone,
  });
  const {reset} = form;

  useEffect(() => {
    dispatch(refreshProfile());
  }, [dispatch]);

  useEffect(() => {
    reset(formValuesOf(profile), {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    });
  }, [profile, reset]);

  return form;
};

export {useProfileForm};
