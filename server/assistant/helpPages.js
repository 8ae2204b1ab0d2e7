import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import removeMarkdown from 'remove-markdown';
import {serverPath} from '../serverPath.cjs';

const HELP_FOLDER = serverPath('assistant', 'help');

// Only the search reads a comment. It holds other words that people ask with,
// or else the names of the screens and features that the passage introduces.
const TOPICS_LABEL = 'topics:';
const COMMENT = /\s*<!--\s*(.*?)\s*-->/gs;

// A chat bubble shows plain text, in which a list's dashes and numbers still read.
const plainText = markdown =>
  removeMarkdown(markdown.replace(COMMENT, ''), {
    stripListLeaders: false,
  }).trim();

const parseSection = section => {
  const [heading, ...lines] = section.split('\n');
  const comments = [...section.matchAll(COMMENT)].map(([, words]) => words);
  const topics = comments.find(words => words.startsWith(TOPICS_LABEL));
  return {
    heading: plainText(heading),
    text: plainText(lines.join('\n')),
    keywords: comments.filter(words => words !== topics).join(),
    topics: topics?.slice(TOPICS_LABEL.length).trim().split(/,\s*/) ?? [],
  };
};

// A passage is the text under one heading. The first heading is the title.
const parseHelpPage = (name, markdown) => {
  const sections = markdown.split(/^#+ /m).slice(1).map(parseSection);
  return {
    name,
    title: sections[0].heading,
    text: plainText(markdown),
    passages: sections.filter(({text}) => text),
  };
};

const readHelpPages = () =>
  readdirSync(HELP_FOLDER)
    .filter(file => file.endsWith('.md'))
    .map(file =>
      parseHelpPage(
        path.basename(file, '.md'),
        readFileSync(path.join(HELP_FOLDER, file), 'utf8'),
      ),
    );

export {parseHelpPage, readHelpPages};
