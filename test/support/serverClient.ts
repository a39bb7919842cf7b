import { hash, randomBytes, randomUUID } from 'node:crypto';
import { request, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import {
  accountRoutes,
  accountStatus,
  errorBody,
  grant,
  listPage,
  mediaRoutes,
  UPLOAD_PART_BYTES,
  userPrefix,
  videoPath,
  type Credential,
  type Grant,
  type SignUpRequest,
} from '@diary/protocol';

export interface Call {
  headers?: OutgoingHttpHeaders;
  json?: unknown;
  body?: Buffer | string;
}

export type Answer = Awaited<ReturnType<typeof readAnswer>>;

async function readAnswer(response: IncomingMessage) {
  const { statusCode: status = 0, headers } = response;
  const body = Buffer.concat((await response.toArray()) as Buffer[]);
  const isJson = body.length > 0 && headers['content-type']?.includes('json');
  const json: unknown = isJson ? JSON.parse(body.toString()) : undefined;
  const offset = Number(headers['upload-offset']);
  return { status, headers, body, json, offset, code: errorBody.safeParse(json).data?.code };
}

/** Opens a request whose body is left to the caller. Unlike `fetch`, it sends `path` as written. */
export function open(url: string, method: string, path: string, headers: OutgoingHttpHeaders) {
  const outgoing = request(url, { method, path, headers });
  const answer = new Promise<IncomingMessage>((resolve, reject) =>
    outgoing.on('response', resolve).on('error', reject),
  ).then(readAnswer);
  return { outgoing, answer };
}

export function call(
  url: string,
  method: string,
  path: string,
  { headers, json, body }: Call = {},
) {
  const content = json === undefined ? body : JSON.stringify(json);
  const { outgoing, answer } = open(url, method, path, {
    ...(json !== undefined && { 'content-type': 'application/json' }),
    ...(content !== undefined && { 'content-length': Buffer.byteLength(content) }),
    ...headers,
  });
  outgoing.end(content);
  return answer;
}

export function succeeded(answer: Answer) {
  if (answer.status >= 400) throw new Error(`The server said ${answer.status} ${answer.code}`);
  return answer;
}

export const digest = (bytes: Buffer) => hash('sha256', bytes);
export const secret = () => randomBytes(32).toString('base64url');

export const newAccount = (): SignUpRequest => ({
  email: `${randomUUID()}@example.org`,
  deviceName: 'First phone',
  password: { proof: secret(), wrappedRoot: secret() },
  recovery: { proof: secret(), wrappedRoot: secret(), sealedCode: secret() },
});

export const tusHeaders = {
  any: { 'tus-resumable': '1.0.0' },
  create: (path: string, size: number) => ({
    'tus-resumable': '1.0.0',
    'upload-length': size,
    'upload-metadata': `path ${Buffer.from(path).toString('base64')}`,
  }),
  patch: (offset: number) => ({
    'tus-resumable': '1.0.0',
    'upload-offset': offset,
    'content-type': 'application/offset+octet-stream',
  }),
};

/** A signed-in phone that speaks the bare protocol: no encryption, no retries. */
export class WireClient {
  constructor(
    readonly url: string,
    readonly account: SignUpRequest,
    readonly grant: Grant,
  ) {}

  static async signUp(url: string, account = newAccount()) {
    const answer = await call(url, 'POST', accountRoutes.signUp, { json: account });
    return new WireClient(url, account, grant.parse(succeeded(answer).json));
  }

  get password(): Credential {
    return { kind: 'password', proof: this.account.password.proof };
  }

  get bearer() {
    return { authorization: `Bearer ${this.grant.accessToken}` };
  }

  /** The same phone, talking to another replica. */
  at = (url: string) => new WireClient(url, this.account, this.grant);

  signIn = (credential = this.password, headers?: OutgoingHttpHeaders) =>
    call(this.url, 'POST', accountRoutes.signIn, {
      headers,
      json: { email: this.account.email, deviceName: 'Second phone', credential },
    });

  anotherPhone = async (credential = this.password) =>
    new WireClient(
      this.url,
      this.account,
      grant.parse(succeeded(await this.signIn(credential)).json),
    );

  call = (method: string, path: string, options: Call = {}) =>
    call(this.url, method, path, { ...options, headers: { ...this.bearer, ...options.headers } });

  refresh = (refreshToken = this.grant.refreshToken) =>
    call(this.url, 'POST', accountRoutes.refresh, { json: { refreshToken } });

  signOut = (refreshToken = this.grant.refreshToken) =>
    call(this.url, 'POST', accountRoutes.signOut, { json: { refreshToken } });

  status = async () =>
    accountStatus.parse(succeeded(await this.call('GET', accountRoutes.account)).json);

  deleteAccount = (passwordProof = this.account.password.proof) =>
    this.call('POST', accountRoutes.deletion, { json: { passwordProof } });

  newPath = () => videoPath(this.grant.userId, randomUUID());

  file = (method: string, path: string, options?: Call) =>
    this.call(method, `${mediaRoutes.files}/${path}`, options);

  digestOf = async (path: string) => digest(succeeded(await this.file('GET', path)).body);

  put = (path: string, body: Buffer | string, etag?: string) =>
    this.file('PUT', path, {
      body,
      headers: {
        'content-type': 'application/octet-stream',
        ...(etag ? { 'if-match': etag } : { 'if-none-match': '*' }),
      },
    });

  async list(query: Record<string, string> = {}) {
    const search = new URLSearchParams({ prefix: userPrefix(this.grant.userId), ...query });
    return listPage.parse(succeeded(await this.call('GET', `${mediaRoutes.files}?${search}`)).json);
  }

  create = (path: string, size: number) =>
    this.call('POST', mediaRoutes.uploads, { headers: tusHeaders.create(path, size) });

  /** Gives the new upload's location. */
  begin = async (path: string, size: number) =>
    succeeded(await this.create(path, size)).headers.location!;

  head = (location: string) => this.call('HEAD', location, { headers: tusHeaders.any });

  patch = (location: string, offset: number, body: Buffer) =>
    this.call('PATCH', location, { headers: tusHeaders.patch(offset), body });

  /** Sends the part of `bytes` that starts at `offset`. */
  sendPart = (location: string, offset: number, bytes: Buffer) =>
    this.patch(location, offset, bytes.subarray(offset, offset + UPLOAD_PART_BYTES));

  /** Promises `length` bytes, sends only `sent`, and leaves the request hanging. */
  stall(location: string, offset: number, length: number, sent: Buffer) {
    const headers = { ...this.bearer, ...tusHeaders.patch(offset), 'content-length': length };
    const { outgoing, answer } = open(this.url, 'PATCH', location, headers);
    outgoing.write(sent);
    return { outgoing, answer: answer.catch(() => null) };
  }

  async upload(path: string, bytes: Buffer) {
    const location = await this.begin(path, bytes.length);
    for (let offset = 0; offset < bytes.length;)
      ({ offset } = succeeded(await this.sendPart(location, offset, bytes)));
    return location;
  }
}
