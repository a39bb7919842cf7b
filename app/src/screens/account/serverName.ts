/** An address as people say it. Plain http, which only a development build takes, stays in sight. */
export const serverName = (address: string): string => address.replace('https://', '');
