import { useWindowDimensions } from 'react-native';

const RAIL_MIN_WIDTH = 700;
const SPLIT_MIN_WIDTH = 760;
const SIDEBAR_MIN_WIDTH = 1100;

export interface Layout {
  /** Bottom tabs and one pane. */
  isPhone: boolean;
  /** The list and the detail pane are side by side. */
  isSplit: boolean;
  /** The sidebar has room for full-width rows; otherwise a tablet shows the icon rail. */
  hasSidebar: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return {
    isPhone: width < RAIL_MIN_WIDTH,
    isSplit: width >= SPLIT_MIN_WIDTH,
    hasSidebar: width >= SIDEBAR_MIN_WIDTH,
  };
}
