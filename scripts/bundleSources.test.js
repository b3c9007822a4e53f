import { findDevelopmentSources, getLargestPackages } from './bundleSources.mjs';

test.each(['/dev/fakes/camera.js', '/repo/dev/index.js', 'src/testing/setup.js'])(
  'reports %s as development code',
  (source) => {
    expect(findDevelopmentSources({ sources: ['/index.js', source] }, '/repo')).toEqual([source]);
  },
);

test.each(['/home/dev/repo/src/App.js', '/node_modules/library/dev/index.js'])(
  'accepts %s, whose dev directory is not that of the repository',
  (source) => {
    expect(findDevelopmentSources({ sources: [source] }, '/home/dev/repo')).toEqual([]);
  },
);

test('ranks packages by the total size of their files', () => {
  const sourceMap = {
    sources: [
      '/src/App.js',
      '/node_modules/small/index.js',
      '/node_modules/@scope/large/a.js',
      '/node_modules/@scope/large/b.js',
    ],
    sourcesContent: ['123456789', '123', '12', '12'],
  };
  expect(getLargestPackages(sourceMap, 1)).toEqual([{ name: '@scope/large', byteCount: 4 }]);
});
