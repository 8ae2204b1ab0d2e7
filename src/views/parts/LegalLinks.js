import {StyleSheet} from 'react-native';
import {openServerPage} from '../../redux/actions/deviceActions';
import {useTask} from '../hooks/useTask';
import ActionButton from './ActionButton';
import Row from './Row';

const PAGES = {Terms: '/terms', Privacy: '/privacy', Support: '/support'};

const LegalLinks = () => {
  const {run} = useTask();
  return (
    <Row gap="large" wraps style={styles.links}>
      {Object.entries(PAGES).map(([label, path]) => (
        <ActionButton
          key={path}
          kind="link"
          role="link"
          label={label}
          onPress={() => run(openServerPage(path))}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  links: {justifyContent: 'center'},
});

export default LegalLinks;
