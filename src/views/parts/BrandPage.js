import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../assets/spacing';
import AppText from './AppText';
import IconButton from './IconButton';
import Rings from './Rings';
import ScreenFrame from './ScreenFrame';

// A full-bleed screen under Earshot's mark.
const BrandPage = ({tagline, onBack, children}) => (
  <ScreenFrame tone="header">
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{marginTop: useSafeAreaInsets().top}}
      contentContainerStyle={styles.content}>
      <View style={styles.brand}>
        <Rings size={128} tone="onPrimary" />
        <AppText role="heading" kind="display" tone="onPrimary">
          Earshot
        </AppText>
        {tagline && (
          <AppText tone="onPrimary" isCentred>
            {tagline}
          </AppText>
        )}
      </View>
      {children}
      {onBack && (
        <IconButton
          icon="arrow-back"
          label="Back"
          tone="onPrimary"
          onPress={onBack}
          style={styles.back}
        />
      )}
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
  back: {position: 'absolute', top: spacing.tiny, left: spacing.tiny},
  brand: {alignItems: 'center', gap: spacing.medium},
});

export default BrandPage;
