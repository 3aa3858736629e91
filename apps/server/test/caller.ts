import type { Endpoint, OutputOf, RequestOf } from '@studio/domain/api/endpoint';
import { requestFor, type HttpRequest } from '@studio/domain/api/request';
import { finishUpload } from '@studio/domain/media/endpoints';
import { createUploadRequest, uploadChunkRequest } from '@studio/domain/media/tus';

async function accepted(response: Response) {
  if (response.ok) return response;

  const body = await response.json();
  throw Object.assign(new Error(), body, { status: response.status });
}

/** Talks to the server over HTTP. A refusal is thrown with its `status`, `code`, `message` and `fields`. */
export function callerAt(serverUrl: string, accessToken?: string, headers: Record<string, string> = {}) {
  function send({ path, ...request }: HttpRequest) {
    const authorization = accessToken ? { authorization: `Bearer ${accessToken}` } : undefined;
    return fetch(serverUrl + path, {
      ...request,
      headers: { ...request.headers, ...authorization, ...headers },
    });
  }

  async function call<Declared extends Endpoint>(
    endpoint: Declared,
    input?: RequestOf<Declared>,
  ): Promise<OutputOf<Declared>> {
    const response = await accepted(await send(requestFor(endpoint, input ?? {})));
    const text = await response.text();
    const output = text ? JSON.parse(text) : undefined;
    return output;
  }

  /** Sends a whole file with tus, and gives its media id. */
  async function upload(purpose: string, refId: string | undefined, bytes: Uint8Array<ArrayBuffer>) {
    const id = crypto.randomUUID();

    await accepted(await send(createUploadRequest({ id, purpose, refId }, bytes.length)));
    await accepted(await send(uploadChunkRequest(id, 0, bytes)));
    await call(finishUpload, { mediaId: id });
    return id;
  }

  return { send, call, upload };
}
