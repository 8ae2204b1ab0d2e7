import {Children} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../assets/theme';
import Panel from './Panel';

// A panel of rows with lines between them.
const RowGroup = ({children}) => {
  const styles = useStyles();
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Panel>
  );
};

const useStyles = themedStyles(palette => ({
  group: {gap: 0, padding: 0},
  divided: {borderTopColor: palette.line, borderTopWidth: 1},
}));

export default RowGroup;
