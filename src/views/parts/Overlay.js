import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {selectIsLocked} from '../../redux/reducers/sessionReducer';
import {ignoringDoubleTaps} from './doubleTap';

// Dims the screen behind a dialog or a menu. Back, or a press outside, closes it.
const Overlay = ({onClose, children}) => {
  const styles = useStyles();
  // A modal would stand above the lock screen.
  const isLocked = useSelector(selectIsLocked);
  const paddingVertical = useSafeAreaInsets().top + spacing.huge;
  const navigation = useContext(NavigationContext);

  // A notification can open another screen while this is showing.
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose],
  );

  return (
    <Modal
      visible={!isLocked}
      transparent
      statusBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={[styles.content, {paddingVertical}]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={ignoringDoubleTaps(onClose)}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </ScrollView>
    </Modal>
  );
};

const useStyles = themedStyles(palette => ({
  scrim: {backgroundColor: palette.scrim},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.huge,
  },
}));

export default Overlay;
