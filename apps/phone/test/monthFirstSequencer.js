const isMonth = (test) => test.path.includes('month-at-the-studio');

/**
 * Starts with the longest test, which each platform has. On a cold cache each worker then compiles the app for
 * one platform, where Jest's own order would have both workers compile it for both.
 */
module.exports = class MonthFirstSequencer {
  sort(tests) {
    return [...tests.filter(isMonth), ...tests.filter((test) => !isMonth(test))];
  }

  // Jest calls this after a run. This order needs no record of past ones.
  cacheResults() {}
};
