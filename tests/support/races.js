import countBy from 'lodash/countBy.js';

/** Gives `race`, which sends requests to these servers in turn, and holds them at `table` until all are under way. */
export const racesOn = (servers, outside) => (client, table, requests) =>
  outside.stampede(
    table,
    requests.map((request, index) => () => client.at(servers[index % servers.length]).send(...request)),
  );

export const outcomes = (replies) => countBy(replies, ({ status, body }) => body.code ?? status);
export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
