import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const LOOPBACK = '127.0.0.1';

const androidRules = (everywhere: boolean) => ({
  'network-security-config': {
    'base-config': { $: { cleartextTrafficPermitted: everywhere } },
    'domain-config': {
      $: { cleartextTrafficPermitted: true },
      domain: { $: { includeSubdomains: false }, _: LOOPBACK },
    },
  },
});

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
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        project.modRequest.projectRoot,
      );
      const path = `${resources}/xml/network_security_config.xml`;
      await XML.writeXMLAsync({ path, xml: androidRules(development) });
      return project;
    },
  ]);
};

export default withCleartext;
