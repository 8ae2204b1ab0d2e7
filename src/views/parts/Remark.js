import {StyleSheet} from 'react-native';
import Glyph from './Glyph';
import Line from './Line';
import Words from './Words';

// A few words after a small icon.
const Remark = ({icon, text, tone = 'muted', style}) => (
  <Line gap="tiny" style={[styles.remark, style]}>
    <Glyph name={icon} size={16} tone={tone} />
    <Words kind="detail" tone={tone}>
      {text}
    </Words>
  </Line>
);

const styles = StyleSheet.create({
  remark: {maxWidth: '100%'},
});

export default Remark;
