export const VIEWPORTS = {
  tablet: { width: 1280, height: 800 },
  portraitTablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
};

export type Device = keyof typeof VIEWPORTS;
