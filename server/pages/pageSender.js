import {limits} from '@earshot/contract/limits';
import Mustache from 'mustache';
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {serverPath} from '../serverPath.cjs';

const folder = serverPath('pages', 'templates');

// By name, so that any template can include another with {{> name}}.
const templates = Object.fromEntries(
  readdirSync(folder).map(file => [
    path.parse(file).name,
    readFileSync(path.join(folder, file), 'utf8'),
  ]),
);

// Gives `sendPage(reply, view)`. Mustache escapes every value of the view.
const pageSender =
  ({supportEmail, appStoreUrl, playStoreUrl}, name, title) =>
  (reply, view) =>
    reply
      .type('text/html; charset=utf-8')
      .send(
        Mustache.render(
          templates.layout,
          {title, supportEmail, appStoreUrl, playStoreUrl, limits, ...view},
          {...templates, content: templates[name]},
        ),
      );

export {pageSender};
