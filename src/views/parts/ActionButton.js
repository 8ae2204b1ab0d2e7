import {ActivityIndicator} from 'react-native';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles, usePalette} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const TEXT_TONES = {
  solid: 'onPrimary',
  danger: 'danger',
  outline: 'accent',
  link: 'accent',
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
  const palette = usePalette();
  const styles = useStyles();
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

const useStyles = themedStyles(palette => ({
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
  // Tinted, so that it is never taken for the main action.
  danger: {
    backgroundColor: palette.dangerFill,
    borderColor: palette.danger,
    borderWidth: 1,
  },
  outline: {
    backgroundColor: palette.surface,
    borderColor: palette.accent,
    borderWidth: 1,
  },
  link: {paddingHorizontal: spacing.tiny},
}));

export default ActionButton;
