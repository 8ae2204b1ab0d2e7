import {SECOND} from '@earshot/contract/time';
import {useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {selectToast, toastHidden} from '../../redux/reducers/deviceReducer';
import {selectIsBeingRead} from '../../redux/selectors';
import {useAnnounced} from '../hooks/useAnnounced';
import {useServices} from '../hooks/useServices';
import AppText from './AppText';
import Tappable from './Tappable';

const LETTERS_READ_PER_SECOND = 12;

const readingTime = text =>
  (2 + text.length / LETTERS_READ_PER_SECOND) * SECOND;

// Under the title, where no keyboard covers it. It waits for someone to look.
const Toast = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {clock} = useServices();
  const {top} = useSafeAreaInsets();
  const toast = useSelector(
    state => selectIsBeingRead(state) && selectToast(state),
  );

  useAnnounced(toast?.text);

  useEffect(() => {
    if (toast) {
      const timer = clock.setTimeout(
        () => dispatch(toastHidden()),
        readingTime(toast.text),
      );
      return () => clock.clearTimeout(timer);
    }
  }, [clock, dispatch, toast]);

  return (
    toast && (
      <Tappable
        role="alert"
        onPress={() => dispatch(toastHidden())}
        style={[styles.toast, {marginTop: top}]}>
        <AppText kind="detail" tone="onPrimary">
          {toast.text}
        </AppText>
      </Tappable>
    )
  );
};

const useStyles = themedStyles(palette => ({
  toast: {
    position: 'absolute',
    top: 64,
    left: spacing.large,
    right: spacing.large,
    padding: spacing.large,
    borderRadius: radius.control,
    backgroundColor: palette.toast,
  },
}));

export default Toast;
