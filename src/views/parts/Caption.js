import {StyleSheet, View} from 'react-native';
import Words from './Words';

// A bold line over a muted one, filling the space beside an icon or an avatar.
const Caption = ({title, detail, maxLines}) => (
  <View style={styles.caption}>
    <Words kind="heading" numberOfLines={maxLines}>
      {title}
    </Words>
    {Boolean(detail) && (
      <Words kind="detail" tone="muted" numberOfLines={maxLines}>
        {detail}
      </Words>
    )}
  </View>
);

const styles = StyleSheet.create({
  caption: {flexGrow: 1, flexShrink: 1, gap: 2},
});

export default Caption;
