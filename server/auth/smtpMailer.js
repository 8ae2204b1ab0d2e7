import {SECOND} from '@earshot/contract/time';
import {createTransport} from 'nodemailer';

// The person is waiting, and their app gives up after ten seconds.
const SMTP_TIMEOUT = 8 * SECOND;

const smtpMailer = ({smtpUrl, mailFrom}) => {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return ({to, subject, text}) =>
    transport.sendMail({
      from: {name: 'Earshot', address: mailFrom},
      // As an object, so that it is never parsed as a list of addresses.
      to: {address: to},
      subject,
      text,
    });
};

export {smtpMailer};
