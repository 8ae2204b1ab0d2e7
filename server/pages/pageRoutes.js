import {readFileSync} from 'node:fs';
import {serverPath} from '../serverPath.cjs';
import {pageSender} from './pageSender.js';

const PAGE_TITLES = {
  terms: 'Terms of use',
  privacy: 'Privacy',
  support: 'Support',
};

const ASSET_TYPES = {
  'style.css': 'text/css; charset=utf-8',
  'logo.svg': 'image/svg+xml',
};

const pageRoutes = async (app, {settings}) => {
  for (const [name, title] of Object.entries(PAGE_TITLES)) {
    const sendPage = pageSender(settings, name, title);
    app.get(`/${name}`, (request, reply) => sendPage(reply));
  }
  for (const [file, type] of Object.entries(ASSET_TYPES)) {
    const content = readFileSync(serverPath('pages', 'assets', file));
    app.get(`/assets/${file}`, (request, reply) =>
      reply.type(type).send(content),
    );
  }
};

export {pageRoutes};
