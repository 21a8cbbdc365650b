import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./IosModal').IosModal,
}));
