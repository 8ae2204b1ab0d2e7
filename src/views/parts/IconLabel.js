import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

// A few words after a small icon.
const IconLabel = ({icon, text, tone = 'muted', style}) => (
  <Row gap="tiny" style={[styles.remark, style]}>
    <Icon name={icon} size={16} tone={tone} />
    <AppText kind="detail" tone={tone}>
      {text}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  remark: {maxWidth: '100%'},
});

export default IconLabel;
