import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectPreferences} from '../../redux/reducers/preferenceReducer';
import {useServices} from '../hooks/useServices';

// Tabs stay mounted under Chat, so the banner renders only while its tab shows.
const AdSlot = () => {
  const {AdBanner} = useServices().components;
  const {hasAdConsent} = useSelector(selectPreferences);
  return useIsFocused() && <AdBanner hasConsent={hasAdConsent} />;
};

export default AdSlot;
