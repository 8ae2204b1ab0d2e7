import {Image, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {themedStyles} from '../assets/theme';
import {useIsInFront} from './appState';
import {useIsHiddenFromAppSwitcher} from './appSwitcher';

// The launch screen's image, from the asset catalogue.
const MARK = {uri: 'Mark'};

// iOS says that the app is inactive before it takes the app switcher's picture,
// which leaves time to draw a cover. The overlay also covers an open dialog.
const AppSwitcherGuard = () => {
  const styles = useStyles();
  const isHidden = useIsHiddenFromAppSwitcher();
  const isInFront = useIsInFront();

  if (!isHidden || isInFront) {
    return null;
  }
  return (
    <FullWindowOverlay>
      <View testID="appSwitcherCover" style={styles.cover}>
        <Image source={MARK} style={styles.mark} />
      </View>
    </FullWindowOverlay>
  );
};

const useStyles = themedStyles(palette => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.header,
  },
  mark: {width: 160, height: 160},
}));

export default AppSwitcherGuard;
