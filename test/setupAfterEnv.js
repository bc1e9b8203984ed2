const { configure } = require('@testing-library/react-native');

// The first render of a screen loads its modules, which takes seconds with a cold transform cache.
configure({ asyncUtilTimeout: 20000 });
