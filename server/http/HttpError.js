/** An expected failure. Its `message` is sent to the client, and it is not logged. */
export class HttpError extends Error {
    constructor(statusCode, message, headers = {}) {
        super(message);
        this.name = 'HttpError';
        this.statusCode = statusCode;
        this.headers = headers;
    }
}
