import {FlatList, ScrollView} from 'react-native';
import {spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {scrolling} from './scrolling';

// A conversation, given newest first and drawn from the foot up. `last` stands
// below it, and `empty` shows in its place while it has nothing.
const BubbleList = ({data, empty, last, ...props}) => {
  const styles = useStyles();
  return data.length === 0 ? (
    <ScrollView
      {...scrolling}
      keyboardDismissMode="on-drag"
      style={styles.list}>
      {empty}
      {last}
    </ScrollView>
  ) : (
    <FlatList
      inverted
      data={data}
      ListHeaderComponent={last}
      ListHeaderComponentStyle={styles.last}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
};

const useStyles = themedStyles(palette => ({
  list: {backgroundColor: palette.background},
  last: {gap: spacing.small},
  content: {gap: spacing.small, padding: spacing.large},
}));

export default BubbleList;
