import Caption from './Caption';
import Glyph from './Glyph';
import Line from './Line';

const Fact = ({icon, title, detail, children}) => (
  <Line>
    <Glyph name={icon} tone="primary" />
    <Caption title={title} detail={detail} />
    {children}
  </Line>
);

export default Fact;
