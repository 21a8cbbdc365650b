import { cleanup } from '@testing-library/react-native/pure';

// The library's own hook yields before it unmounts, which lets a list's timer update state outside act().
afterEach(cleanup);
