import { Platform } from 'react-native';

// deviceServices imports both health stores, and a phone has the native module of only one.
const FOREIGN_SERVICE_PATHS = {
  ios: '../../src/services/healthConnect.service',
  android: '../../src/services/healthKit.service',
};

it("imports the other platform's health store without an error or a warning", () => {
  const warn = jest.spyOn(console, 'warn');

  expect(() => require(FOREIGN_SERVICE_PATHS[Platform.OS])).not.toThrow();

  expect(warn).not.toHaveBeenCalled();
});
