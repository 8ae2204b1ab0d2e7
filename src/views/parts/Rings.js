import Svg, {Circle} from 'react-native-svg';
import {usePalette} from '../../assets/theme';

// Earshot's mark: you, and someone within earshot.
const Rings = ({size, tone = 'accent'}) => {
  const palette = usePalette();
  const colour = palette[tone];
  const ring = {cx: 50, cy: 50, fill: 'none', stroke: colour, strokeWidth: 3};
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle {...ring} r={48} opacity={0.3} />
      <Circle {...ring} r={30} opacity={0.6} />
      <Circle cx={50} cy={50} r={11} fill={colour} />
      <Circle cx={71} cy={29} r={7} fill={colour} />
    </Svg>
  );
};

export default Rings;
