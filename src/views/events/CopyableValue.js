import {StyleSheet, View} from 'react-native';
import {copyText} from '../../redux/actions/deviceActions';
import {useTask} from '../hooks/useTask';
import IconButton from '../parts/IconButton';
import Line from '../parts/Line';
import Words from '../parts/Words';

const CopyableValue = ({label, value, kind = 'label'}) => {
  const {run} = useTask();
  return (
    <Line gap="tiny">
      <View style={styles.value}>
        <Words kind="caption" tone="muted">
          {label}
        </Words>
        <Words kind={kind} selectable>
          {value}
        </Words>
      </View>
      <IconButton
        icon="content-copy"
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => run(copyText(value))}
      />
    </Line>
  );
};

const styles = StyleSheet.create({
  value: {flex: 1},
});

export default CopyableValue;
