import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 20_000;

export const createHttpClient = (baseURL) =>
  axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS, validateStatus: () => true });
