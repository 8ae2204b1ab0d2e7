import {SECOND} from '@earshot/contract/time';
import {useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {openBanner} from '../../redux/actions/notificationActions';
import {
  bannerHidden,
  selectBanner,
} from '../../redux/reducers/notificationReducer';
import {useAnnounced} from '../hooks/useAnnounced';
import {useServices} from '../hooks/useServices';
import Avatar from '../parts/Avatar';
import IconButton from '../parts/IconButton';
import Row from '../parts/Row';
import Tappable from '../parts/Tappable';
import TitleAndDetail from '../parts/TitleAndDetail';

const TIME_ON_SCREEN = 5 * SECOND;

// News from a match while the app is open. It lies over the header, where the
// phone's own notifications appear, and so leaves room for a toast below.
const NotificationBanner = () => {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {clock} = useServices();
  const {top} = useSafeAreaInsets();
  const banner = useSelector(selectBanner);
  const spokenText = banner && `${banner.title}: ${banner.body}`;

  useAnnounced(spokenText);

  useEffect(() => {
    if (banner) {
      const hide = () => dispatch(bannerHidden());
      const timer = clock.setTimeout(hide, TIME_ON_SCREEN);
      return () => clock.clearTimeout(timer);
    }
  }, [banner, clock, dispatch]);

  if (!banner) {
    return null;
  }
  const {title, body, target} = banner;
  return (
    <Row gap="tiny" style={[styles.banner, {marginTop: top}]}>
      <Tappable
        role="alert"
        aria-label={spokenText}
        accessibilityHint={`Opens the ${target.screen}`}
        onPress={() => dispatch(openBanner(target))}
        style={styles.content}>
        <Row>
          <Avatar name={title} colourKey={target.peerKey} size={40} />
          <TitleAndDetail title={title} detail={body} maxLines={1} />
        </Row>
      </Tappable>
      <IconButton
        icon="close"
        label="Dismiss"
        tone="muted"
        onPress={() => dispatch(bannerHidden())}
      />
    </Row>
  );
};

const useStyles = themedStyles(palette => ({
  banner: {
    position: 'absolute',
    top: spacing.tiny,
    left: spacing.small,
    right: spacing.small,
    borderWidth: 1,
    borderRadius: radius.panel,
    borderColor: palette.faint,
    backgroundColor: palette.surface,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  content: {
    flex: 1,
    paddingLeft: spacing.medium,
    paddingVertical: spacing.small,
  },
}));

export default NotificationBanner;
