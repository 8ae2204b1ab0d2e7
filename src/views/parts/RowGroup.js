import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {palette} from '../../assets/palette';
import Panel from './Panel';

// A panel of rows with lines between them.
const RowGroup = ({children}) => (
  <Panel style={styles.group}>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} style={index > 0 && styles.divided}>
        {row}
      </View>
    ))}
  </Panel>
);

const styles = StyleSheet.create({
  group: {gap: 0, padding: 0},
  divided: {borderTopColor: palette.line, borderTopWidth: 1},
});

export default RowGroup;
