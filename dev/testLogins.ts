/** The password of every account in the preview, the tests and the benchmark. */
export const TEST_PASSWORD = 'palang-demo';
