const TEST_SECRET = 'a secret that only the tests use, 0123456789';

export {TEST_SECRET};
