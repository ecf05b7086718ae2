import {HttpError} from './HttpError.js';

const REPRESENTATION_HEADERS = ['accept-ranges', 'content-encoding', 'content-length', 'content-range', 'etag'];

/** Sends `error` as `{message}`. The details of an unexpected error go only to the log. */
export function handleError(error, request, reply) {
    // A media stream can fail after its headers are set. A cache must not store the error as that immutable file.
    REPRESENTATION_HEADERS.forEach((name) => reply.removeHeader(name));
    reply.header('cache-control', 'no-store').type('application/json');

    if (error instanceof HttpError || error.statusCode < 500) {
        reply.headers(error.headers ?? {});
        reply.code(error.statusCode).send({message: error.message});
    } else {
        request.log.error({req: request, err: error}, 'Request failed');
        reply.code(500).send({message: 'Internal server error'});
    }
}
