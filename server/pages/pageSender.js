import {limits} from '@earshot/contract/limits';
import Mustache from 'mustache';
import {readFileSync} from 'node:fs';
import {serverPath} from '../serverPath.cjs';

const readTemplate = name =>
  readFileSync(serverPath('pages', 'templates', `${name}.mustache`), 'utf8');

const layout = readTemplate('layout');

// Gives `sendPage(reply, view)`. Mustache escapes every value of the view.
const pageSender = ({supportEmail}, name, title) => {
  const content = readTemplate(name);
  return (reply, view) =>
    reply
      .type('text/html; charset=utf-8')
      .send(
        Mustache.render(
          layout,
          {title, supportEmail, limits, ...view},
          {content},
        ),
      );
};

export {pageSender};
