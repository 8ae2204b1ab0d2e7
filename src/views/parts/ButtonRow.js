import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import Row from './Row';

// Buttons that share a line, or stack when their labels need the room.
const ButtonRow = ({children}) => (
  <Row gap="small" wraps>
    {Children.map(
      children,
      child => child && <View style={styles.share}>{child}</View>,
    )}
  </Row>
);

const styles = StyleSheet.create({
  share: {flexGrow: 1, maxWidth: '100%'},
});

export default ButtonRow;
