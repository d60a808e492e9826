const ipaddr = require('ipaddr.js');

/** Returns what per-IP limits count: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
const getIpRange = (clientIp) => {
  if (!ipaddr.isValid(clientIp)) {
    return 'unknown';
  }
  const address = ipaddr.process(clientIp);
  return address.kind() === 'ipv4'
    ? address.toString()
    : `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}/64`;
};

module.exports = { getIpRange };
