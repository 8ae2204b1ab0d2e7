import {parseHelpPage} from '../../../server/assistant/helpPages.js';

// Pages of the tests' own, so that the real ones can be reworded freely.
const helpPages = [
  parseHelpPage(
    'stealth',
    `# Stealth

Tap **Stealth** on [Radar](radar.md) to hide from everyone.

## Queued messages

Messages wait until you are visible again.
`,
  ),
  parseHelpPage('battery', '# Battery\n\nScanning drains little battery.\n'),
];

const QUESTION = 'How do I hide from everyone?';
const OFF_TOPIC_QUESTION = 'What is the capital of Peru?';
const DOUBTFUL_QUESTION = 'Will my battery cope?';

export {DOUBTFUL_QUESTION, OFF_TOPIC_QUESTION, QUESTION, helpPages};
