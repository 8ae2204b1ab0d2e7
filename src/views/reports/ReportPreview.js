import {REPORT_REASONS} from '@earshot/contract/report';
import {View} from 'react-native';
import AppText from '../parts/AppText';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';

const EVIDENCE_BY_KIND = {
  person: ({peerName, peerHeadline, peerKey, messages}) => [
    ['Their name', peerName],
    ['Their headline', peerHeadline],
    ["Their phone's key", peerKey.match(/.{8}/g).join(' ')],
    ...(messages ?? []).map(({fromSelf, body}) => [
      fromSelf ? 'You wrote' : 'They wrote',
      body,
    ]),
  ],
  event: ({text, eventId}) => [
    ['The event', text],
    ['Its ID', eventId],
  ],
  assistantReply: ({text}) => [['The reply', text]],
};

const entriesOf = report => [
  ['Reason', REPORT_REASONS[report.reason]],
  ['Your description', report.details],
  ...EVIDENCE_BY_KIND[report.kind](report),
];

const ReportPreview = ({report}) => (
  <Panel>
    <TitleAndDetail
      title="What will be sent"
      detail="Exactly this goes to the Earshot team, from your account. No one else is told who sent it."
    />
    {entriesOf(report)
      .filter(([, value]) => value)
      .map(([label, value], index) => (
        <View key={index}>
          <AppText kind="caption" tone="muted">
            {label}
          </AppText>
          <AppText kind="detail">{value}</AppText>
        </View>
      ))}
  </Panel>
);

export default ReportPreview;
