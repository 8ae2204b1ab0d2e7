import {memo, useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect, TSpan, Text} from 'react-native-svg';
import {encode} from 'uqr';
import {palettes} from '../../assets/palette';
import {radius} from '../../assets/spacing';
import {useServices} from '../hooks/useServices';
import {wrapName} from './wrapName';

// Dark on light in both themes, since some cameras cannot read the reverse.
const colours = palettes.light;

const WIDTH = 400;
const MARGIN = 36;
const TEXT_WIDTH = WIDTH - 2 * MARGIN;
const NAME = {size: 22, lineHeight: 28, padding: 20};
const FOOTER_HEIGHT = 76;
// The blank border that the QR standard asks for, in modules.
const QUIET_ZONE = 4;
const PIXELS_PER_UNIT = 3;

const TextLine = ({size, ...props}) => (
  <Text x={MARGIN} fontFamily="sans-serif" fontSize={size} {...props} />
);

// One path for all the modules, so that no seams show between them.
const QrCode = ({text, top}) => {
  const {data, size} = encode(text, {ecc: 'M', border: QUIET_ZONE});
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Path
      d={squares.join('')}
      fill={colours.text}
      transform={`translate(0 ${top}) scale(${WIDTH / size})`}
    />
  );
};

// The picture for a slide. Its ref has `drawPng()`, which resolves to base64.
const Poster = ({ref, name, code, link}) => {
  const {platform} = useServices();
  const svg = useRef(null);
  const lines = wrapName(name, TEXT_WIDTH / NAME.size);
  const qrTop = 2 * NAME.padding + lines.length * NAME.lineHeight;
  const footerTop = qrTop + WIDTH;
  const height = footerTop + FOOTER_HEIGHT;

  // Without an inline size Android draws letter by letter, which breaks Arabic
  // and Hindi. With one, react-native-svg frees a font twice on iOS.
  const inlineSize = platform === 'android' ? TEXT_WIDTH : undefined;

  // On iOS, react-native-svg draws at the view's own size whatever it is asked
  // for, and would pad the rest.
  const pngSize =
    platform === 'ios'
      ? undefined
      : {width: WIDTH * PIXELS_PER_UNIT, height: height * PIXELS_PER_UNIT};
  useImperativeHandle(ref, () => ({
    drawPng: () =>
      new Promise(resolve => svg.current.toDataURL(resolve, pngSize)),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`QR code for ${name}`}
      style={[styles.poster, {aspectRatio: WIDTH / height}]}>
      <Svg
        ref={svg}
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${height}`}>
        <Rect width={WIDTH} height={height} fill={colours.surface} />
        <Rect width={WIDTH} height={qrTop} fill={colours.primary} />
        {lines.map((line, index) => (
          <TextLine
            key={index}
            y={NAME.padding + NAME.size + index * NAME.lineHeight}
            size={NAME.size}
            fontWeight="bold"
            fill={colours.onPrimary}>
            <TSpan inlineSize={inlineSize}>{line}</TSpan>
          </TextLine>
        ))}
        <QrCode text={link} top={qrTop} />
        <TextLine
          y={footerTop + 16}
          size={20}
          fontWeight="bold"
          fill={colours.text}>
          Scan to meet people on Earshot
        </TextLine>
        <TextLine y={footerTop + 48} size={20} fill={colours.text}>
          {`Or enter the code ${code}`}
        </TextLine>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  poster: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: WIDTH,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});

export default memo(Poster);
