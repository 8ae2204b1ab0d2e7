import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {blockPeer, removeMatch} from '../../redux/actions/matchActions';
import {useTask} from '../hooks/useTask';
import ConfirmPanel from '../parts/ConfirmPanel';
import IconButton from '../parts/IconButton';
import MenuRow from '../parts/MenuRow';
import Overlay from '../parts/Overlay';
import RowGroup from '../parts/RowGroup';
import {isolated} from '../wording';

const PARTINGS = {
  Block: {
    toThunk: blockPeer,
    text: 'No card or message passes between your phones any more, and they are not told. Anything still queued for them is dropped. You can undo this in Settings.',
  },
  Remove: {
    toThunk: removeMatch,
    text: 'This deletes the match, the chat, their contact and your note from this phone. You will not match again for 24 hours.',
  },
};

// One overlay holds the menu and then its question, since iOS cannot show a
// modal while another is closing.
const PeerMenu = ({match: {peerKey, peerName}, tone = 'onPrimary'}) => {
  const navigation = useNavigation();
  const route = useRoute();
  const {run} = useTask();
  const [showing, setShowing] = useState(null);
  const close = () => setShowing(null);

  const open = screen => {
    close();
    navigation.navigate(screen, {peerKey}, {pop: true});
  };

  const part = async () => {
    if (await run(PARTINGS[showing].toThunk(peerKey))) {
      navigation.navigate('home', undefined, {pop: true});
    }
  };

  const menu = (
    <RowGroup>
      {route.name !== 'match' && (
        <MenuRow
          icon="person"
          label="Details and note"
          onPress={() => open('match')}
        />
      )}
      <MenuRow icon="flag" label="Report" onPress={() => open('report')} />
      <MenuRow
        icon="block"
        label="Block"
        tone="danger"
        onPress={() => setShowing('Block')}
      />
      <MenuRow
        icon="delete"
        label="Remove"
        tone="danger"
        onPress={() => setShowing('Remove')}
      />
    </RowGroup>
  );

  return (
    <>
      <IconButton
        icon="more-vert"
        label="More"
        tone={tone}
        onPress={() => setShowing('menu')}
      />
      {showing && (
        <Overlay onClose={close}>
          {showing === 'menu' ? (
            menu
          ) : (
            <ConfirmPanel
              title={`${showing} ${isolated(peerName)}?`}
              text={PARTINGS[showing].text}
              confirmLabel={showing}
              onConfirm={part}
              onClose={close}
            />
          )}
        </Overlay>
      )}
    </>
  );
};

export default PeerMenu;
