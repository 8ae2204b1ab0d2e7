import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';
import {blockPeer, removeMatch} from '../../redux/actions/matchActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import ConfirmPanel from '../parts/ConfirmPanel';
import IconButton from '../parts/IconButton';
import MenuRow from '../parts/MenuRow';
import Overlay from '../parts/Overlay';
import RowGroup from '../parts/RowGroup';
import {isolated} from '../wording';

const MenuForPeer = ({match: {peerKey, peerName}, tone = 'onPrimary'}) => {
  const navigation = useNavigation();
  const route = useRoute();
  const {run} = useTask();
  const [showing, setShowing] = useState(null);
  const close = () => setShowing(null);

  const openDetails = () => {
    close();
    navigation.navigate('match', {peerKey}, {pop: true});
  };

  const openReport = () => {
    close();
    navigation.navigate('report', {peerKey});
  };

  const runThenGoHome = async thunk => {
    if (await run(thunk)) {
      navigation.navigate('home', undefined, {pop: true});
    }
  };
  const block = () => runThenGoHome(blockPeer(peerKey));
  const remove = () => runThenGoHome(removeMatch(peerKey));

  // The block does not wait for the form, which the user may leave unsent.
  const blockAndReport = async () => {
    close();
    await block();
    openReport();
  };

  // One overlay holds the menu and then its question, since iOS cannot show a
  // modal while another is closing.
  const contents = {
    menu: (
      <RowGroup>
        {route.name !== 'match' && (
          <MenuRow
            icon="person"
            label="Details and note"
            onPress={openDetails}
          />
        )}
        <MenuRow icon="flag" label="Report" onPress={openReport} />
        <MenuRow
          icon="block"
          label="Block"
          tone="danger"
          onPress={() => setShowing('block')}
        />
        <MenuRow
          icon="delete"
          label="Remove"
          tone="danger"
          onPress={() => setShowing('remove')}
        />
      </RowGroup>
    ),
    block: (
      <ConfirmPanel
        title={`Block ${isolated(peerName)}?`}
        text="You no longer see each other in Earshot, and they are not told. Messages that are still waiting for them are dropped. You can undo this in Settings."
        confirmLabel="Block"
        onConfirm={block}
        onClose={close}>
        <ActionButton
          kind="outline"
          icon="flag"
          label="Report and block"
          onPress={blockAndReport}
        />
      </ConfirmPanel>
    ),
    remove: (
      <ConfirmPanel
        title={`Remove ${isolated(peerName)}?`}
        text="This deletes the match, the chat, their contact and your note from this phone, so you cannot report them afterwards. You will not match again for 24 hours."
        confirmLabel="Remove"
        onConfirm={remove}
        onClose={close}>
        <ActionButton
          kind="outline"
          icon="flag"
          label="Report instead"
          onPress={openReport}
        />
      </ConfirmPanel>
    ),
  };

  return (
    <>
      <IconButton
        icon="more-vert"
        label="More"
        tone={tone}
        onPress={() => setShowing('menu')}
      />
      {showing && <Overlay onClose={close}>{contents[showing]}</Overlay>}
    </>
  );
};

// A notification can put someone else on the same screen. The key closes an
// open menu then, so that it never asks about the wrong person.
const PeerMenu = props => <MenuForPeer key={props.match.peerKey} {...props} />;

export default PeerMenu;
