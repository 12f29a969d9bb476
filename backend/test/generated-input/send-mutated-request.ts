// Encodes requests without fetch or FormData, which would repair or refuse the malformed parts.
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { isPlainObject } from 'es-toolkit';
import { applyByteEdit, applyFieldEdits } from './mutations';
import type { RequestTemplate } from './request-templates';

const RESPONSE_TIMEOUT_MS = 20_000;
// Node closes the connection of a request whose head exceeds 16 KiB, before any route sees it.
const MAX_URL_LENGTH = 12_000;

function formatValue(value) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** An array becomes a repeated field, and an object becomes `name[key]` fields. */
function listFields(fields = {}) {
  return Object.entries(fields).flatMap(([name, value]) => {
    if (isPlainObject(value)) {
      return Object.entries(value).map(([key, child]) => [`${name}[${key}]`, formatValue(child)]);
    }
    return value === undefined ? [] : [value].flat().map(item => [name, formatValue(item)]);
  });
}

function encodeBody({ json, form, file, fileName }: RequestTemplate) {
  if (json !== undefined) return ['application/json', Buffer.from(JSON.stringify(json))];
  if (!file) {
    return [
      'application/x-www-form-urlencoded',
      Buffer.from(new URLSearchParams(listFields(form)).toString()),
    ];
  }
  const formatPartHeader = name => `--part\r\nContent-Disposition: form-data; name="${name}"`;
  const parts = [
    ...listFields(form).map(([name, value]) => `${formatPartHeader(name)}\r\n\r\n${value}\r\n`),
    `${formatPartHeader('file')}; filename="${formatValue(fileName)}"\r\n\r\n`,
    file,
    '\r\n--part--\r\n',
  ];
  return [
    'multipart/form-data; boundary=part',
    Buffer.concat(parts.map(part => Buffer.from(part))),
  ];
}

export async function sendMutatedRequest({ url, route, template, credentials }, mutation = {}) {
  const [method, pathPattern] = route.split(' ');
  const edited = applyFieldEdits(template, mutation.fieldEdits);
  const pathname = pathPattern.replace(/[:*](\w+)/g, (_, name) =>
    encodeURIComponent(formatValue(edited.parameters[name]).toWellFormed()),
  );
  const [contentType, content] = encodeBody(method === 'GET' ? {} : edited);
  const isCompressed = mutation.isCompressed && !edited.file;
  const body = applyByteEdit(isCompressed ? gzipSync(content) : content, mutation.byteEdit);

  const request = createRequest(url, {
    method,
    path: `${pathname}?${new URLSearchParams(listFields(edited.query))}`.slice(0, MAX_URL_LENGTH),
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
    headers: {
      ...credentials,
      'Content-Type': contentType,
      'Content-Length': body.length,
      ...(isCompressed && { 'Content-Encoding': 'gzip' }),
      ...mutation.headers,
    },
  });
  const [response] = await once(request.end(body), 'response');
  return {
    status: response.statusCode,
    contentType: response.headers['content-type'],
    text: await readText(response),
  };
}
