import ipaddr from 'ipaddr.js';

/** Maps an IPv6 address to its /64 subnet, within which one client can choose any address. */
export function normalizeAddress(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, 4).join(':')
    : parsedAddress.toString();
}
