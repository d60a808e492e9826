const { default: getPort } = require('get-port');
const { LOOPBACK_HOST } = require('./addresses');
const { CommandError } = require('./command');

/** Resolves to `{ [name]: port }`, with a different free port for each of `names`. */
const getFreePorts = async (names) => {
  const ports = {};
  for (const name of names) {
    ports[name] = await getPort({ host: LOOPBACK_HOST });
  }
  return ports;
};

const assertPortsAreFree = async (ports, host) => {
  for (const [name, port] of Object.entries(ports)) {
    if ((await getPort({ port, host })) !== port) {
      throw new CommandError(
        `Port ${port} (${name}) is in use. Stop the program that listens on it and try again.`,
      );
    }
  }
};

module.exports = { getFreePorts, assertPortsAreFree };
