// Without timings from an earlier run, Jest starts with the largest files. Some small ones take
// longest, and would be left to run alone at the end.
// eslint-disable-next-line import-x/no-extraneous-dependencies -- This package is part of Jest.
const { default: Sequencer } = require('@jest/test-sequencer');

const LONG = /[\\/]test[\\/](faults|screens|sync[\\/]simulation)[\\/]/;

const rankOf = ({ path }) => {
  if (path.endsWith('allScreens.js')) return 0;
  return LONG.test(path) ? 1 : 2;
};

module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((one, other) => rankOf(one) - rankOf(other));
  }
};
