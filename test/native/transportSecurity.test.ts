import {
  ANDROID_MANIFEST_PATH,
  ANDROID_SOURCE_DIRECTORY,
  DEBUG_PLIST_PATH,
  listSourceFiles,
  readAndroidManifest,
  readPlist,
  readXml,
  RELEASE_PLIST_PATH,
} from './support/projectFiles';
import { getBuildSettingValues } from './support/xcodeProject';

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

const getNetworkConfigPath = (sourceSet: string) =>
  `${ANDROID_SOURCE_DIRECTORY}/${sourceSet}/res/xml/network_security_config.xml`;

const readNetworkConfig = (sourceSet: string) =>
  readXml(getNetworkConfigPath(sourceSet))['network-security-config'];

const findAndroidFiles = (fileName: string) =>
  listSourceFiles(ANDROID_SOURCE_DIRECTORY).filter(path => path.endsWith(`/${fileName}`));

describe('iOS', () => {
  test.each([
    ['Release', RELEASE_PLIST_PATH],
    ['Debug', DEBUG_PLIST_PATH],
  ])('the %s configuration uses %s', (configurationName, expectedPath) => {
    const plistPaths = getBuildSettingValues(configurationName, 'INFOPLIST_FILE');
    expect(plistPaths.map(path => `ios/${path}`)).toEqual([expectedPath]);
  });

  test('the release plist has no App Transport Security exception', () => {
    const { NSAppTransportSecurity } = readPlist(RELEASE_PLIST_PATH);
    expect(NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('the debug plist adds only local network access', () => {
    expect(readPlist(DEBUG_PLIST_PATH)).toEqual({
      ...readPlist(RELEASE_PLIST_PATH),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: expect.any(String),
    });
  });
});

describe('Android', () => {
  test('the manifest forbids cleartext', () => {
    expect(readAndroidManifest().application).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
  });

  test('no other manifest overrides the main one', () => {
    expect(findAndroidFiles('AndroidManifest.xml')).toEqual([ANDROID_MANIFEST_PATH]);
  });

  test('the release network config allows only TLS verified by system CAs', () => {
    expect(readNetworkConfig('main')).toEqual({
      'base-config': {
        cleartextTrafficPermitted: 'false',
        'trust-anchors': { certificates: [{ src: 'system' }] },
      },
    });
  });

  test('only debug source sets override the network config', () => {
    const expectedPaths = [...DEBUG_SOURCE_SETS, 'main'].map(getNetworkConfigPath);
    expect(findAndroidFiles('network_security_config.xml').sort()).toEqual(expectedPaths);
  });

  test.each(DEBUG_SOURCE_SETS)('%s allows cleartext only to the Metro hosts', sourceSet => {
    expect(readNetworkConfig(sourceSet)).toMatchObject({
      'base-config': { cleartextTrafficPermitted: 'false' },
      'domain-config': {
        domain: [
          { '#text': 'localhost', includeSubdomains: 'false' },
          { '#text': '127.0.0.1', includeSubdomains: 'false' },
          { '#text': '10.0.2.2', includeSubdomains: 'false' },
        ],
      },
    });
  });
});
