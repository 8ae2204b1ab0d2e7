import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import Line from './Line';

// Buttons that share a line, or stack when their labels need the room.
const ButtonRow = ({children}) => (
  <Line gap="small" wraps>
    {Children.map(
      children,
      child => child && <View style={styles.share}>{child}</View>,
    )}
  </Line>
);

const styles = StyleSheet.create({
  share: {flexGrow: 1, maxWidth: '100%'},
});

export default ButtonRow;
