import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import {useHasLargeText} from '../hooks/useHasLargeText';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Tappable from './Tappable';

const MenuRow = ({icon, label, detail, tone, leadsOn, children, ...props}) => {
  // With large text, a label beside a switch needs the icon's room.
  const hasLargeText = useHasLargeText();
  return (
    <Tappable aria-label={label} accessibilityHint={detail} {...props}>
      <Row style={styles.row}>
        {!(hasLargeText && children) && <Icon name={icon} tone={tone} />}
        <View style={styles.label}>
          <AppText tone={tone}>{label}</AppText>
          {Boolean(detail) && (
            <AppText kind="detail" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
        {leadsOn && <Icon name="chevron-right" />}
        {children}
      </Row>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {padding: spacing.large},
  label: {flex: 1},
});

export default MenuRow;
