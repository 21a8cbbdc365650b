import { cleanup, configure } from '@testing-library/react-native/pure';

// The default of one second is too short for a dialog's animation on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// The library's own hook yields before it unmounts, which lets a list's timer update state outside act().
afterEach(cleanup);
