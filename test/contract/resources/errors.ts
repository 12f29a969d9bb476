import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MAX_JSON_BYTES } from '@ovoo/core';
import { storeTour } from '../../../backend/test/store-records';
import { expectError, type ContractContext } from '../contractContext';

const GZIP_OPTIONS = { headers: { 'Content-Encoding': 'gzip' } };
const PROJECT_RESOURCES = ['points', 'pins', 'documents'];

export function describeErrors(context: ContractContext) {
  test.each(['', '{', '{}', '[]', 'null', '"points"', '{"points":{}}', '{"points":[null]}'])(
    'the body %j is a 400 without recordIds',
    async body => {
      const response = await context.guide.sendJsonText('/sync/points', body);
      expectError(response, 'validation_failed');
      expect(response.body).not.toHaveProperty('recordIds');
    },
  );

  test('a corrupt or truncated gzip body is a 400', async () => {
    for (const body of ['{"points":[]}', gzipSync('{"points":[]}').subarray(0, -6)]) {
      expectError(
        await context.guide.sendJsonText('/sync/points', body, GZIP_OPTIONS),
        'validation_failed',
      );
    }
  });

  test('the JSON size limit applies after gzip decoding', async () => {
    const postBytes = byteCount =>
      context.guide.sendJsonText(
        '/sync/points',
        gzipSync('{"points":[]}'.padEnd(byteCount)),
        GZIP_OPTIONS,
      );

    expect((await postBytes(MAX_JSON_BYTES)).body).toEqual({ insertedCount: 0 });
    expectError(await postBytes(MAX_JSON_BYTES + 1), 'payload_too_large');
  });

  test.each(['projects', 'points', 'pins'])(
    'an oversized batch of invalid %s is rejected for its length',
    async key => {
      const response = await context.guide.post(`/sync/${key}`, { [key]: Array(200_000).fill({}) });
      expectError(response, 'validation_failed', { field: key });
      expect(response.body.message).toContain('500');
    },
  );

  test.each(PROJECT_RESOURCES)('reading %s checks the project id and its owner', async resource => {
    const { project } = await storeTour(context.staff);
    const getResource = projectId => context.guide.get(`/projects/${projectId}/${resource}`);

    expectError(await getResource(project.id), 'record_forbidden');
    expectError(await getResource(randomUUID()), 'record_not_found');
    for (const malformedId of ['1', '%00', '%ff']) {
      expectError(await getResource(malformedId), 'validation_failed');
    }
  });

  test('an unknown route is a 404 with the error body', async () => {
    expectError(await context.guide.get('/unknown'), 'record_not_found');
  });
}
