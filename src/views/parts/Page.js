import {ScrollView, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import ScreenFrame from './ScreenFrame';
import {scrolling} from './scrolling';
import TitleBar from './TitleBar';

// The usual screen: a title, a body that scrolls, and its main action at the foot.
const Page = ({title, isRoot, headerButton, footer, children}) => {
  const styles = useStyles();
  return (
    <ScreenFrame>
      <TitleBar title={title} isRoot={isRoot}>
        {headerButton}
      </TitleBar>
      <ScrollView {...scrolling}>{children}</ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </ScreenFrame>
  );
};

const useStyles = themedStyles(palette => ({
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
}));

export default Page;
