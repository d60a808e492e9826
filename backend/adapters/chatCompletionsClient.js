const axios = require('axios');

const MAX_RESPONSE_BYTES = 1024 * 1024;

const readContent = (completion) => {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new Error('The model refused the request');
  }
  const content = choice?.message?.content;
  if (typeof content !== 'string' || content === '') {
    throw new Error('The completion has no text in choices[0].message.content');
  }
  return content;
};

/**
 * Returns an AI client: `completeChat({ messages, signal })` resolves to the model's text, or
 * rejects with an error that is safe to log.
 *
 * A request holds only `model` and `messages`, because servers disagree on `response_format`,
 * `temperature` and the name of the token limit.
 */
const createChatCompletionsClient = ({ baseUrl, model, apiKey }) => {
  const httpClient = axios.create({
    baseURL: baseUrl,
    headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
  });

  const completeChat = async ({ messages, signal }) => {
    if (!baseUrl) {
      throw new Error('The setting AI_BASE_URL is missing');
    }
    const response = await httpClient
      .post('chat/completions', { model, messages }, { signal })
      .catch((error) => {
        // An axios error holds apiKey and messages, so it is not kept as the cause.
        const status = error.response?.status ?? 'none';
        throw new Error(`The completion request failed: code ${error.code}, status ${status}`);
      });
    return readContent(response.data);
  };

  return { completeChat };
};

module.exports = { createChatCompletionsClient };
