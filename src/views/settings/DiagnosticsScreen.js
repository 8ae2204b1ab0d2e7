import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {
  readDiagnostics,
  shareDiagnostics,
} from '../../redux/actions/diagnosticsActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import IconButton from '../parts/IconButton';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import Row from '../parts/Row';

const Table = ({title, rows}) => (
  <Panel>
    <AppText role="heading" kind="heading">
      {title}
    </AppText>
    {rows.map(([name, value]) => (
      <Row key={name} accessible>
        <AppText kind="detail" tone="muted" style={styles.name}>
          {name}
        </AppText>
        <AppText kind="label">{value}</AppText>
      </Row>
    ))}
  </Panel>
);

const DiagnosticsScreen = () => {
  const dispatch = useDispatch();
  const {run} = useTask();
  // A snapshot, so that what is shared is what the user has read.
  const [report, setReport] = useState(() => dispatch(readDiagnostics()));
  const refresh = () => setReport(dispatch(readDiagnostics()));

  return (
    <Page
      title="Diagnostics"
      headerButton={
        <IconButton
          icon="refresh"
          label="Refresh"
          tone="onPrimary"
          onPress={refresh}
        />
      }
      footer={
        <ActionButton
          icon="share"
          label="Share"
          onPress={() => run(shareDiagnostics(report))}
        />
      }>
      <AppText kind="detail" tone="muted">
        Send this to support if Earshot is not working. It holds no names, tags,
        messages or addresses.
      </AppText>
      <Table title="Now" rows={report.facts} />
      {report.counts.length > 0 && (
        <Table title="Since Earshot started" rows={report.counts} />
      )}
      <Panel>
        <AppText role="heading" kind="heading">
          Log, newest first
        </AppText>
        <AppText selectable kind="caption">
          {report.lines.join('\n')}
        </AppText>
      </Panel>
    </Page>
  );
};

const styles = StyleSheet.create({
  name: {flex: 1},
});

export default DiagnosticsScreen;
