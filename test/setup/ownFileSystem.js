// Gives each test file its own copy of `fs`. Jest writes its cache through the real one in the
// middle of a test, and the tests that fail or count writes must not meet those.
const ownFs = { ...require('node:fs') };

jest.doMock('fs', () => ownFs);
jest.doMock('node:fs', () => ownFs);
