import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {serverPath} from '../serverPath.cjs';
import {pageSender} from './pageSender.js';

const PAGES = [
  {url: '/', template: 'home', title: 'Meet the right people in the room'},
  {url: '/terms', template: 'terms', title: 'Terms of use'},
  {url: '/privacy', template: 'privacy', title: 'Privacy'},
  {url: '/child-safety', template: 'childSafety', title: 'Child safety'},
  {url: '/support', template: 'support', title: 'Support'},
];

const ASSET_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
};

const pageRoutes = async (app, {settings}) => {
  for (const {url, template, title} of PAGES) {
    const sendPage = pageSender(settings, template, title);
    app.get(url, (request, reply) => sendPage(reply));
  }
  for (const file of readdirSync(serverPath('pages', 'assets'))) {
    const type = ASSET_TYPES[path.extname(file)];
    if (type) {
      const content = readFileSync(serverPath('pages', 'assets', file));
      app.get(`/assets/${file}`, (request, reply) =>
        reply.type(type).send(content),
      );
    }
  }
};

export {pageRoutes};
