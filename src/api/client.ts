/** Calls to the server, typed from its OpenAPI file: `api.get('/campaigns/{id}', { path: { id } })`. */
import { sendRequest } from './http';
import type { paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonContent<T> = { content: { 'application/json': T } };

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends undefined ? never : P;
}[keyof paths];

type ParametersOf<
  Operation,
  Location extends 'path' | 'query',
> = Operation extends {
  parameters: { [L in Location]?: infer T };
}
  ? T
  : never;

type Options<Operation> = {
  path?: ParametersOf<Operation, 'path'>;
  query?: ParametersOf<Operation, 'query'>;
  body?: Operation extends { requestBody?: JsonContent<infer T> } ? T : never;
  signal?: AbortSignal;
  timeout?: number;
};

type Result<Operation> = Operation extends {
  responses: { 200: JsonContent<infer T> } | { 201: JsonContent<infer T> };
}
  ? T
  : void;

/** The query parameters of a GET route, such as `QueryOf<'/donations'>`. */
export type QueryOf<P extends PathWith<'get'>> = NonNullable<
  ParametersOf<paths[P]['get'], 'query'>
>;

function fillPath(template: string, values: object): string {
  return Object.entries(values).reduce(
    (path, [name, value]) =>
      path.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  );
}

function createCaller<M extends Method>(method: M) {
  return <P extends PathWith<M>>(
    template: P,
    options: Options<paths[P][M]> = {},
  ) =>
    sendRequest<Result<paths[P][M]>>({
      method,
      url: fillPath(template, options.path ?? {}),
      params: options.query,
      data: options.body,
      signal: options.signal,
      ...(options.timeout && { timeout: options.timeout }),
    });
}

export const api = {
  get: createCaller('get'),
  post: createCaller('post'),
  put: createCaller('put'),
  patch: createCaller('patch'),
  delete: createCaller('delete'),
};

const DOWNLOAD_TIMEOUT_MS = 120_000;

export async function downloadBytes(
  url: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const buffer = await sendRequest<ArrayBuffer>({
    url,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  return new Uint8Array(buffer);
}
