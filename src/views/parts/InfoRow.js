import Icon from './Icon';
import Row from './Row';
import TitleAndDetail from './TitleAndDetail';

const InfoRow = ({icon, title, detail, children}) => (
  <Row>
    <Icon name={icon} tone="accent" />
    <TitleAndDetail title={title} detail={detail} />
    {children}
  </Row>
);

export default InfoRow;
