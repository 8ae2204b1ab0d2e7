import {StyleSheet, View} from 'react-native';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import {copyText} from '../../redux/actions/deviceActions';
import {useTask} from '../hooks/useTask';
import AppText from '../parts/AppText';
import IconButton from '../parts/IconButton';
import Row from '../parts/Row';

const CopyableValue = ({label, value, kind = 'label', copy = copyText}) => {
  const {run} = useTask();
  return (
    <Row gap="tiny">
      <View style={styles.value}>
        <AppText kind="caption" tone="muted">
          {label}
        </AppText>
        <AppText
          kind={kind}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          selectable>
          {value}
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        label={`Copy ${label.toLowerCase()}`}
        onPress={() => run(copy(value))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  value: {flex: 1},
});

export default CopyableValue;
