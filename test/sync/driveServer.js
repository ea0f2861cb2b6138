import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

// Drive's pages hold 100 files unless asked for more. These are a fiftieth of that, so lists page.
const pageSizeFor = query => Number(query.get('pageSize') ?? 100) / 50;
const STATUS_WORDS = { 401: 'UNAUTHENTICATED', 403: 'PERMISSION_DENIED' };

const errorAnswer = (code, reason) => [
  code,
  { error: { code, message: reason, status: STATUS_WORDS[code], errors: [{ reason }] } },
];

const matches = (file, query) =>
  [
    [/name = '([^']*)'/, file.name],
    [/'([^']*)' in parents/, file.parents[0]],
    [/mimeType = '([^']*)'/, file.mimeType],
  ].every(([clause, value]) => [undefined, value].includes(clause.exec(query)?.[1]));

const splitMultipart = body => {
  const [metadata, content] = body
    .toString()
    .split('--foo_bar_baz')
    .slice(1, 3)
    .map(part => part.slice(part.indexOf('\r\n\r\n') + 4, -2));
  return [JSON.parse(metadata), Buffer.from(content)];
};

/**
 * As much of Drive's REST API as the library uses, on loopback. Like Drive, it pages its lists and
 * lets two files share a name. `refuse(test, status, reason)` answers so to the requests whose
 * `METHOD /path` fits `test`, until `recover()`. Only `token` is accepted.
 */
export const startDriveServer = async () => {
  let refusals = [];
  let nextId = 0;
  const drive = {
    files: [],
    token: 'token-1',
    beforeAnswer: () => {},
    listRequests: 0,
    refuse: (test, status, reason) => refusals.push({ test, status, reason }),
    recover: () => {
      refusals = [];
    },
    add: ({ name, parents = ['appDataFolder'], mimeType }, content = Buffer.alloc(0)) => {
      nextId += 1;
      const createdTime = new Date(nextId * 1000).toISOString();
      drive.files.push({ id: `id${nextId}`, name, parents, mimeType, createdTime, content });
      return { id: `id${nextId}` };
    },
  };

  const list = query => {
    const found = drive.files.filter(file => matches(file, query.get('q') ?? ''));
    drive.listRequests += 1;
    const start = Number(query.get('pageToken'));
    const end = start + pageSizeFor(query);
    return {
      files: found.slice(start, end).map(({ content, ...metadata }) => metadata),
      nextPageToken: end < found.length ? String(end) : undefined,
    };
  };

  const answer = ({ method, url, headers }, body) => {
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    if (headers.authorization !== `Bearer ${drive.token}`) return errorAnswer(401, 'authError');
    const refusal = refusals.find(({ test }) => test.test(`${method} ${pathname}`));
    if (refusal) return errorAnswer(refusal.status, refusal.reason);

    const id = /\/files\/(.+)$/.exec(pathname)?.[1];
    // Drive's documentation warns that this sort can time out in a large folder.
    if (searchParams.get('orderBy')?.includes('createdTime')) return errorAnswer(504, 'timeout');
    if (!id && method === 'GET') return [200, list(searchParams)];
    if (!id && pathname.startsWith('/upload')) return [200, drive.add(...splitMultipart(body))];
    if (!id) return [200, drive.add(JSON.parse(body))];

    const file = drive.files.find(each => each.id === id);
    if (!file) return errorAnswer(404, 'notFound');
    if (method === 'GET') return [200, file.content];
    if (method === 'PATCH') {
      file.content = body;
      return [200, { id }];
    }
    drive.files = drive.files.filter(each => each !== file);
    return [204];
  };

  const server = createServer(async (request, response) => {
    const body = await buffer(request);
    drive.beforeAnswer();
    const [status, content] = answer(request, body);
    response
      .writeHead(status)
      .end(Buffer.isBuffer(content) ? content : JSON.stringify(content, null, 2));
  });
  await new Promise(resolve => {
    server.listen(0, '127.0.0.1', resolve);
  });

  return Object.assign(drive, {
    origin: `http://127.0.0.1:${server.address().port}`,
    stop: () =>
      new Promise(resolve => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  });
};
