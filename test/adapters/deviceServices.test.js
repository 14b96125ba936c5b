import { deviceServices } from '../../src/adapters/deviceServices';
import { createFakeServices } from '../fakes/services';

// These libraries need native modules or classes that jest-expo does not mock.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('react-native-simple-toast', () => ({}));

/** Only index.js uses these, so they have no fake. */
const ENTRY_POINT_MEMBERS = ['backgroundTask.registerRefreshTask', 'system.keepSplashScreen'];

function listMembers(services) {
  return Object.entries(services).flatMap(([serviceName, service]) =>
    Object.keys(service).map((memberName) => `${serviceName}.${memberName}`),
  );
}

test('each member of an adapter has a fake of the same name', () => {
  const fakeMembers = listMembers(createFakeServices());

  const unmatchedMembers = listMembers(deviceServices).filter(
    (member) => !fakeMembers.includes(member),
  );

  expect(unmatchedMembers).toEqual(ENTRY_POINT_MEMBERS);
});
