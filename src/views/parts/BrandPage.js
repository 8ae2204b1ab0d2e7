import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../assets/spacing';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import Rings from './Rings';
import ScreenFrame from './ScreenFrame';
import Words from './Words';

// A full-bleed screen under Earshot's mark.
const BrandPage = ({tagline, children}) => (
  <ScreenFrame tone="primary">
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{marginTop: useSafeAreaInsets().top}}
      contentContainerStyle={styles.content}>
      <View style={styles.brand}>
        <Rings size={128} tone="onPrimary" />
        <Words
          role="heading"
          kind="display"
          tone="onPrimary"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          Earshot
        </Words>
        {tagline && (
          <Words tone="onPrimary" isCentred>
            {tagline}
          </Words>
        )}
      </View>
      {children}
    </ScrollView>
  </ScreenFrame>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.huge,
    padding: spacing.huge,
  },
  brand: {alignItems: 'center', gap: spacing.medium},
});

export default BrandPage;
