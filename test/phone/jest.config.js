/** These are published as Flow or as ES modules, which Jest cannot run as they are. */
const untranspiled = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@noble',
  '@scure',
  'gifted-charts-core',
  'mobx',
  'uuid',
  'htmlparser2',
  'dom',
  'entities',
];

export default {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: `${import.meta.dirname}/../..`,
    testMatch: ['<rootDir>/test/phone/*.jest.tsx'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${untranspiled.join('|')})`,
      '/@react-native/babel-preset/',
    ],
  })),
};
