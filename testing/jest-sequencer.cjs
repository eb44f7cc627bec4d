const { default: Sequencer } = require('@jest/test-sequencer');

// With no timings from an earlier run Jest goes by file size, and would start these last.
const SHORT_BUT_SLOW = /(soak|durability|restore)\.spec\.js$/;

const isSlow = ({ path }) => SHORT_BUT_SLOW.test(path);

module.exports = class extends Sequencer {
    sort(tests) {
        return super.sort(tests).sort((first, second) => isSlow(second) - isSlow(first));
    }
};
