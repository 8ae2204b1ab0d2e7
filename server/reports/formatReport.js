import {REPORT_REASONS} from '@earshot/contract/report';
import {utcDay} from '@earshot/contract/time';

const STEERS_A_TERMINAL = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

const asEscape = character =>
  `\\u${character.codePointAt(0).toString(16).padStart(4, '0')}`;

// On one line and in quotes, so that no one's text can pass for ours.
const quote = text => JSON.stringify(text).replace(STEERS_A_TERMINAL, asEscape);

const line = (label, value) => `  ${`${label}:`.padEnd(9)} ${value}`;

const accountLine = (
  {accountEmail, accountName, suspendedAt, deletedEmail},
  whyNone,
) =>
  line(
    'Account',
    [
      accountEmail ? quote(accountEmail) : `none (${whyNone})`,
      accountName && `now named ${quote(accountName)}`,
      deletedEmail && `${quote(deletedEmail)} was deleted after this report`,
      suspendedAt && `suspended on ${utcDay(suspendedAt)}`,
    ]
      .filter(Boolean)
      .join(', '),
  );

const messageLine = ({fromSelf, body}) =>
  `    ${fromSelf ? 'reporter' : 'reported'}: ${quote(body)}`;

const LINES_BY_KIND = {
  person: report => [
    line('About', `${quote(report.peerName)}, ${quote(report.peerHeadline)}`),
    line('Key', report.peerKey),
    accountLine(report, 'deleted, or the key is not registered yet'),
    line('Messages', report.messages.length),
    ...report.messages.map(messageLine),
  ],
  event: ({eventId, eventName, ...report}) => [
    line('About', `the event ${quote(report.text)}`),
    line(
      'Event',
      `${eventId}, ${eventName ? `now named ${quote(eventName)}` : 'gone'}`,
    ),
    accountLine(report, 'deleted, or the event was gone when this arrived'),
  ],
  assistantReply: ({text}) => [
    line('About', `the assistant's reply ${quote(text)}`),
  ],
};

const formatReport = report =>
  [
    `${report.receivedAt.toISOString()}  ${REPORT_REASONS[report.reason]}`,
    line('Report', report.id),
    line(
      'Status',
      report.expiresAt
        ? `resolved, kept until ${utcDay(report.expiresAt)}`
        : 'open',
    ),
    line(
      'From',
      report.reporter ? quote(report.reporter) : 'a deleted account',
    ),
    line('Details', quote(report.details)),
    ...LINES_BY_KIND[report.kind](report),
  ].join('\n');

export {formatReport, quote};
