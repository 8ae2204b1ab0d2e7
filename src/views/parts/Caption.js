import {StyleSheet, View} from 'react-native';
import Words from './Words';

// A bold line over a muted one, filling the space beside an icon or an avatar.
const Caption = ({title, detail, detailLines}) => (
  <View style={styles.caption}>
    <Words kind="heading">{title}</Words>
    {Boolean(detail) && (
      <Words kind="detail" tone="muted" numberOfLines={detailLines}>
        {detail}
      </Words>
    )}
  </View>
);

const styles = StyleSheet.create({
  caption: {flexGrow: 1, flexShrink: 1, gap: 2},
});

export default Caption;
