import {useWindowDimensions} from 'react-native';
import {LIMITED_FONT_SCALE} from '../../assets/type';

const useHasLargeText = () =>
  useWindowDimensions().fontScale > LIMITED_FONT_SCALE;

export {useHasLargeText};
