import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LOOPBACK = '127.0.0.1';

const androidRules = (everywhere: boolean) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${everywhere}" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${LOOPBACK}</domain>
  </domain-config>
</network-security-config>
`;

/** A release build uses plain HTTP only for the player to read from the app's own listener. */
const withCleartext: ConfigPlugin<{ development: boolean }> = (config, { development }) => {
  config = withInfoPlist(config, (plist) => {
    plist.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: development,
      NSExceptionDomains: { [LOOPBACK]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    };
    return plist;
  });
  config = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return manifest;
  });
  return withDangerousMod(config, [
    'android',
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'network_security_config.xml'), androidRules(development));
      return project;
    },
  ]);
};

export default withCleartext;
