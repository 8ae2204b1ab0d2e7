import {StyleSheet, Text} from 'react-native';
import {usePalette} from '../../assets/theme';
import {LIMITED_FONT_SCALE, type} from '../../assets/type';

const LARGE_KINDS = ['display', 'title'];

// All text. `kind` names a style in type.js, and `tone` a colour in the palette.
const AppText = ({
  kind = 'body',
  tone = 'text',
  isCentred,
  style,
  ...props
}) => {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={
        LARGE_KINDS.includes(kind) ? LIMITED_FONT_SCALE : undefined
      }
      style={[
        type[kind],
        {color: palette[tone]},
        styles.text,
        isCentred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // Left even for a right-to-left name, so that it stays beside its avatar.
  text: {flexShrink: 1, textAlign: 'left'},
  centred: {textAlign: 'center'},
});

export default AppText;
