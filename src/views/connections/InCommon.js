import {Fragment} from 'react';
import AppText from '../parts/AppText';
import Panel from '../parts/Panel';
import Pills from '../parts/Pills';

// What two people share. `openTags` is empty for an earlier match, and for
// someone out of range, whose tags may have ended.
const InCommon = ({
  match: {sharedTags, metOnTags, sharedInterests},
  openTags,
}) => {
  const latest =
    openTags.length > 0
      ? {title: 'You are both open to', labels: openTags}
      : {title: 'You matched on', labels: sharedTags};
  const firstTagsDiffer = metOnTags.some(tag => !latest.labels.includes(tag));
  const groups = [
    latest,
    firstTagsDiffer && {title: 'You first matched on', labels: metOnTags},
    sharedInterests.length > 0 && {
      title: 'Shared interests',
      labels: sharedInterests,
      isMuted: true,
    },
  ];

  return (
    <Panel>
      {groups.filter(Boolean).map(({title, labels, isMuted}) => (
        <Fragment key={title}>
          <AppText kind="label" tone="muted">
            {title}
          </AppText>
          <Pills labels={labels} isMuted={isMuted} />
        </Fragment>
      ))}
    </Panel>
  );
};

export default InCommon;
