import { useWindowDimensions } from 'react-native';

const RAIL_MIN_WIDTH = 700;
const SPLIT_MIN_WIDTH = 760;
const SIDEBAR_MIN_WIDTH = 1100;
const REGULAR_MIN_HEIGHT = 700;

export interface Layout {
  /** Bottom tabs and one pane. */
  isPhone: boolean;
  /** The list and the detail pane are side by side. */
  isSplit: boolean;
  /** The sidebar has room for full-width rows; otherwise a tablet shows the icon rail. */
  hasSidebar: boolean;
  /** Headers and bars leave little height for content, as on a small phone. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isPhone: width < RAIL_MIN_WIDTH,
    isSplit: width >= SPLIT_MIN_WIDTH,
    hasSidebar: width >= SIDEBAR_MIN_WIDTH,
    isShort: height < REGULAR_MIN_HEIGHT,
  };
}
