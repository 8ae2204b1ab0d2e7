import {ScrollView, StyleSheet, View} from 'react-native';
import {palette} from '../../assets/palette';
import {spacing} from '../../assets/spacing';
import ScreenFrame from './ScreenFrame';
import {scrolling} from './scrolling';
import TitleBar from './TitleBar';

// The usual screen: a title, a body that scrolls, and its main action at the foot.
const Page = ({title, isRoot, headerButton, footer, children}) => (
  <ScreenFrame>
    <TitleBar title={title} isRoot={isRoot}>
      {headerButton}
    </TitleBar>
    <ScrollView {...scrolling}>{children}</ScrollView>
    {footer && <View style={styles.footer}>{footer}</View>}
  </ScreenFrame>
);

const styles = StyleSheet.create({
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
});

export default Page;
