import { buildTestJwt } from '../support/testJwt';
import { TEST_ACCOUNT_ID } from '../support/testRecords';

export const ID_TOKEN = buildTestJwt({ sub: TEST_ACCOUNT_ID });

// One body serves both signInWithCustomToken and the account lookup.
const FIREBASE_RESPONSE = {
  idToken: ID_TOKEN,
  refreshToken: 'test-refresh-token',
  expiresIn: '3600',
  users: [{ localId: TEST_ACCOUNT_ID }],
};

/** Answers Firebase Authentication's `fetch`, and hands axios's XMLHttpRequest to `backend`. */
export const installFakeNetwork = (backend) => {
  globalThis.fetch = async () => ({ ok: true, json: async () => FIREBASE_RESPONSE });

  globalThis.XMLHttpRequest = class {
    headers = {};
    onloadend = null;

    open(method, url) {
      Object.assign(this, { method, url: new URL(url) });
    }

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    getAllResponseHeaders() {
      return 'content-type: application/json';
    }

    async send(body) {
      const { status, data } = await backend.httpClient.request({
        method: this.method,
        url: this.url.pathname,
        params: Object.fromEntries(this.url.searchParams),
        headers: this.headers,
        data: body,
      });
      Object.assign(this, { status, responseText: JSON.stringify(data) });
      this.onloadend();
    }
  };
};
