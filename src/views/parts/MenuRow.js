import {StyleSheet} from 'react-native';
import {spacing} from '../../assets/spacing';
import Glyph from './Glyph';
import Line from './Line';
import Tappable from './Tappable';
import Words from './Words';

const MenuRow = ({icon, label, tone, leadsOn, children, ...props}) => (
  <Tappable aria-label={label} {...props}>
    <Line style={styles.row}>
      <Glyph name={icon} tone={tone} />
      <Words tone={tone} style={styles.label}>
        {label}
      </Words>
      {leadsOn && <Glyph name="chevron-right" />}
      {children}
    </Line>
  </Tappable>
);

const styles = StyleSheet.create({
  row: {padding: spacing.large},
  label: {flex: 1},
});

export default MenuRow;
