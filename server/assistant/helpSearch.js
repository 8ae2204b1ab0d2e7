import {readFileSync} from 'node:fs';
import {serverPath} from '../serverPath.cjs';
import {loadEnglish} from './english.js';
import {createRanking} from './ranking.js';
import {createTopicIndex} from './topics.js';
import {createTypoMender} from './typos.js';

const OFF_TOPIC_FILE = serverPath('assistant', 'offTopicQuestions.txt');

// Measure a change to either with bench/assistant.js.
const SURE_ODDS = 700;
const DOUBTFUL_ODDS = 10;

const MAX_PAGES = 3;

// A few plain words cannot earn long odds, and need none if the passage has them all.
const isSure = ({odds, hasEveryTerm}) => odds >= SURE_ODDS || hasEveryTerm;

const bestOfEachPage = found =>
  found.filter(entry => entry === found.find(({page}) => page === entry.page));

// Gives `search(question)`: the pages that fit, best first, each as
// `{page, passage}` with its best passage. None means that it is off topic.
// `includeDoubtful` is for a caller that has a better judge of that.
const createHelpSearch = pages => {
  const entries = pages.flatMap(page =>
    page.passages.map(passage => ({
      page,
      passage,
      content: [page.title, ...Object.values(passage)].join('\n'),
    })),
  );
  const helpText = entries.map(({content}) => content).join('\n');
  const offTopicExamples = readFileSync(OFF_TOPIC_FILE, 'utf8');
  const inEnglish = loadEnglish();
  const mendTypos = createTypoMender(helpText, inEnglish);
  const lookUpTopic = createTopicIndex(entries);
  const rank = createRanking({entries, offTopicExamples, inEnglish});

  return (typed, {includeDoubtful = false} = {}) => {
    const question = mendTypos(typed);
    const topic = lookUpTopic(question);
    if (topic) {
      return [topic];
    }
    const likely = rank(question).filter(({odds}) => odds >= DOUBTFUL_ODDS);
    const fits = likely.length > 0 && (includeDoubtful || isSure(likely[0]));
    return fits ? bestOfEachPage(likely).slice(0, MAX_PAGES) : [];
  };
};

export {createHelpSearch};
