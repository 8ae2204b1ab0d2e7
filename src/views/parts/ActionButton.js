import {ActivityIndicator, StyleSheet} from 'react-native';
import {palette} from '../../assets/palette';
import {radius, spacing} from '../../assets/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const TEXT_TONES = {
  solid: 'onPrimary',
  danger: 'onPrimary',
  outline: 'primary',
  link: 'primary',
};

const ActionButton = ({
  label,
  kind = 'solid',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}) => {
  const tone = TEXT_TONES[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[kind], style]}
      {...props}>
      {isBusy && <ActivityIndicator color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <AppText
        kind={kind === 'link' ? 'label' : 'button'}
        tone={tone}
        isCentred>
        {label}
      </AppText>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
  },
  solid: {backgroundColor: palette.primary},
  danger: {backgroundColor: palette.danger},
  outline: {
    backgroundColor: palette.surface,
    borderColor: palette.primary,
    borderWidth: 1,
  },
  link: {paddingHorizontal: spacing.tiny},
});

export default ActionButton;
