import {View} from 'react-native';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const Notice = ({icon = 'info-outline', text, children}) => {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={styles.notice}>
      <Row gap="small">
        <Icon name={icon} size={20} tone="noticeText" />
        <AppText kind="detail" tone="noticeText">
          {text}
        </AppText>
      </Row>
      {children}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  notice: {
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radius.control,
    backgroundColor: palette.noticeFill,
  },
}));

export default Notice;
