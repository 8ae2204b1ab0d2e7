import {REPORT_REASONS} from '@earshot/contract/report';
import {View} from 'react-native';
import AppText from '../parts/AppText';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';

const entriesOf = report => [
  ['Reason', REPORT_REASONS[report.reason]],
  ['Your description', report.details],
  ['Their name', report.peerName],
  ['Their headline', report.peerHeadline],
  ["Their phone's key", report.peerKey.match(/.{8}/g).join(' ')],
  ...report.messages.map(({fromSelf, body}) => [
    fromSelf ? 'You wrote' : 'They wrote',
    body,
  ]),
];

const ReportPreview = ({report}) => (
  <Panel>
    <TitleAndDetail
      title="What will be sent"
      detail="Exactly this goes to the Earshot team, from your account. The person is not told."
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
