/* global jest */
const { configure } = require('@testing-library/react-native');

// The first render of a screen loads its modules, which takes seconds with a cold transform cache.
configure({ asyncUtilTimeout: 20000 });

// The scene runs, but nothing reads its pixels here. The browser tests draw it with the real Skia.
jest.mock('@shopify/react-native-skia', () => ({
  Skia: require('./scene/countingSkia').createCountingSkia().skia,
  createPicture: () => null,
  Canvas: 'Canvas',
  Picture: 'Picture',
}));
