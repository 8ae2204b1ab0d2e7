import {REPORT_REASONS} from '@earshot/contract/report';

const STEERS_A_TERMINAL = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

const asEscape = character =>
  `\\u${character.codePointAt(0).toString(16).padStart(4, '0')}`;

// On one line and in quotes, so that no one's text can pass for ours.
const quote = text => JSON.stringify(text).replace(STEERS_A_TERMINAL, asEscape);

const formatMessage = ({fromSelf, body}) =>
  `    ${fromSelf ? 'reporter' : 'reported'}: ${quote(body)}`;

const formatReport = report =>
  [
    `${report.receivedAt.toISOString()}  ${REPORT_REASONS[report.reason]}`,
    `  Report:   ${report.id}`,
    `  From:     ${quote(report.reporter)}`,
    `  About:    ${quote(report.peerName)}, ${quote(report.peerHeadline)}`,
    `  Key:      ${report.peerKey}`,
    `  Details:  ${quote(report.details)}`,
    `  Messages: ${report.messages.length}`,
    ...report.messages.map(formatMessage),
  ].join('\n');

export {formatReport};
