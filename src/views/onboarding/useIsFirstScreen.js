import {useNavigationState, useRoute} from '@react-navigation/native';

// Welcome and Sign in each lead to the other, and either can come first.
const useIsFirstScreen = () => {
  const {key} = useRoute();
  return useNavigationState(({routes}) => routes[0].key === key);
};

export {useIsFirstScreen};
