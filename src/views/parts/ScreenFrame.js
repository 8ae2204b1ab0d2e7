import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {usePalette} from '../../assets/theme';

// Keeps a screen clear of the home bar and the keyboard. The app draws edge to
// edge, so Android does not shrink the window for the keyboard either.
const ScreenFrame = ({tone = 'background', children}) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabs ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={[styles.fill, {backgroundColor: palette[tone]}]}>
      <View style={[styles.fill, {paddingBottom}]}>{children}</View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default ScreenFrame;
