const { once } = require('node:events');
const express = require('express');
const { LOOPBACK_HOST } = require('../stack/addresses');
const { createBlogRouter } = require('./blogRouter');
const { startInbox } = require('./inbox');
const { createJobRouter } = require('./jobs');
const { createMailRouter } = require('./mailRouter');

/** Serves the sample blog, the inbox and the jobs. `publicHost` is the host in the feed's URLs. */
const startDevServer = async ({
  port,
  listenHost = LOOPBACK_HOST,
  publicHost = LOOPBACK_HOST,
  onMessage,
}) => {
  const inbox = await startInbox(onMessage);
  const server = express()
    .use(createMailRouter(inbox.messages))
    .use(createJobRouter())
    .use(createBlogRouter(`http://${publicHost}:${port}`, new Date()))
    .listen(port, listenHost);
  await once(server, 'listening');

  return {
    feedUrl: `http://${LOOPBACK_HOST}:${port}/feed/`,
    smtpUrl: inbox.smtpUrl,
    close: () => {
      server.close();
      inbox.close();
    },
  };
};

module.exports = { startDevServer };
