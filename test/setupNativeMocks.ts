import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';
import '@shopify/flash-list/jestSetup';

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
