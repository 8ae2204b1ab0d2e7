import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Animated, Easing, View} from 'react-native';
import {useSelector} from 'react-redux';
import {radius} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {selectIsOnScreen} from '../../redux/reducers/deviceReducer';
import Rings from '../parts/Rings';
import {useReducedMotion} from './useReducedMotion';

const SIZE = 44;
const RIPPLE_TIME = 1800;
const PAUSE_TIME = 600;

// A ring that spreads from the centre and fades, over and over.
const Ripple = () => {
  const styles = useStyles();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const spread = Animated.timing(progress, {
      toValue: 1,
      duration: RIPPLE_TIME,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    });
    const loop = Animated.loop(
      Animated.sequence([spread, Animated.delay(PAUSE_TIME)]),
    );
    loop.start();
    return () => loop.stop();
  }, [progress]);

  const between = (from, to) =>
    progress.interpolate({inputRange: [0, 1], outputRange: [from, to]});
  return (
    <Animated.View
      testID="ripple"
      style={[
        styles.ripple,
        {opacity: between(1, 0), transform: [{scale: between(0.2, 1.25)}]},
      ]}
    />
  );
};

const ScanRings = ({isScanning}) => {
  const isFocused = useIsFocused();
  const isOnScreen = useSelector(selectIsOnScreen);
  const wantsLessMotion = useReducedMotion();
  return (
    <View>
      {isScanning && isFocused && isOnScreen && !wantsLessMotion && <Ripple />}
      <Rings size={SIZE} tone={isScanning ? 'accent' : 'faint'} />
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  ripple: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: palette.accent,
  },
}));

export default ScanRings;
