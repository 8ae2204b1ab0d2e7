import config from '../../app.json';

it.each(['http://earshot.example', 'ws://earshot.example', 'earshot.example'])(
  'a release refuses to start on %s',
  serverUrl => {
    config.serverUrl = serverUrl;

    expect(() => require('../../index')).toThrow('must start with https://');
  },
);
