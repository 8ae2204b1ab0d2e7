import {isWaiting} from '../../chat/outbox';
import InfoRow from '../parts/InfoRow';
import Panel from '../parts/Panel';
import OwnDetails from './OwnDetails';

const STAGES = {
  suggested: {
    title: 'Swap before you part',
    detail: 'Chat works only while you are near each other.',
    shareLabel: 'Offer my contact',
  },
  theyOffered: {
    title: 'Contact offered',
    detail: "Accept, and you each see the other's details.",
    shareLabel: 'Accept and share mine',
  },
  weOffered: {
    title: 'You offered your contact',
    detail: 'Nothing is shared until they accept.',
    detailWhileQueued:
      'Your offer has not reached them yet. It goes when you are near each other.',
  },
  agreed: {
    title: 'You both agreed',
    detail:
      'Their details are still to come. Stay near each other until they do.',
    detailWhileQueued:
      'Your answer has not reached them yet, so their details are still to come.',
  },
};

// A swap of contacts that is not finished. An open offer shows no address, not
// even our own, which could be taken for one that has been shared.
const ContactOffer = ({match, stage}) => {
  const {title, detail, detailWhileQueued, shareLabel} = STAGES[stage];
  return (
    <Panel aria-live="polite">
      <InfoRow
        icon="contact-mail"
        title={title}
        detail={isWaiting(match, 'offer') ? detailWhileQueued : detail}
      />
      {stage !== 'agreed' && (
        <OwnDetails
          peerKey={match.peerKey}
          shareLabel={shareLabel}
          showsValues={stage === 'suggested'}
        />
      )}
    </Panel>
  );
};

export default ContactOffer;
