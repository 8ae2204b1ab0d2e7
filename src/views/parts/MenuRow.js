import {StyleSheet} from 'react-native';
import {spacing} from '../../assets/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Tappable from './Tappable';

const MenuRow = ({icon, label, tone, leadsOn, children, ...props}) => (
  <Tappable aria-label={label} {...props}>
    <Row style={styles.row}>
      <Icon name={icon} tone={tone} />
      <AppText tone={tone} style={styles.label}>
        {label}
      </AppText>
      {leadsOn && <Icon name="chevron-right" />}
      {children}
    </Row>
  </Tappable>
);

const styles = StyleSheet.create({
  row: {padding: spacing.large},
  label: {flex: 1},
});

export default MenuRow;
