import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

// A bold line over a muted one, filling the space beside an icon or an avatar.
const TitleAndDetail = ({title, detail, maxLines}) => (
  <View style={styles.column}>
    <AppText kind="heading" numberOfLines={maxLines}>
      {title}
    </AppText>
    {Boolean(detail) && (
      <AppText kind="detail" tone="muted" numberOfLines={maxLines}>
        {detail}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  column: {flexGrow: 1, flexShrink: 1, gap: 2},
});

export default TitleAndDetail;
