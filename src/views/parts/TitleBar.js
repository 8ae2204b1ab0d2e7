import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../assets/spacing';
import {usePalette} from '../../assets/theme';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import AppText from './AppText';
import IconButton from './IconButton';

const ONE_LINE = {
  tone: 'onPrimary',
  numberOfLines: 1,
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
};

// `isRoot` is for a screen with nothing behind it. Children stand at the end.
const TitleBar = ({title, subtitle, isRoot, tone = 'header', children}) => {
  const palette = usePalette();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View style={{paddingTop: top, backgroundColor: palette[tone]}}>
      <View style={[styles.bar, isRoot && styles.root]}>
        {!isRoot && (
          <IconButton
            icon="arrow-back"
            label="Back"
            tone="onPrimary"
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.titles}>
          <AppText role="heading" kind="title" {...ONE_LINE}>
            {title}
          </AppText>
          {subtitle && (
            <AppText kind="detail" {...ONE_LINE}>
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    padding: spacing.tiny,
  },
  root: {paddingLeft: spacing.medium},
  titles: {flex: 1, paddingHorizontal: spacing.tiny},
});

export default TitleBar;
