// These tests run the Expo CLI for minutes, so `npm test` leaves them out.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  testEnvironment: 'node',
  testTimeout: 1200000,
};
