/** Estimates in points at a font scale of 1. Measuring would move the button after first paint. */
const TEST_BANNER_HEIGHT = 72;
const HEADER_HEIGHT = 72;
const NOTICE_HEIGHT = 104;
const DEVICE_CARD_HEIGHT = 150;
const CALL_BUTTON_HEIGHT = 190;

const MAX_LEADING_NOTICE_COUNT = 2;

interface HomeLayoutInput {
  /** The height between the status bar and the tab bar. */
  visibleHeight: number;
  fontScale: number;
  noticeCount: number;
  isTestScheduled?: boolean;
}

interface HomeLayout {
  /** How many notices precede the call button. The others follow it. */
  leadingNoticeCount: number;
  isDeviceCardLeading: boolean;
}

/** Decides what may precede the call button so that it is visible without scrolling. */
export function planHomeLayout({
  visibleHeight,
  fontScale,
  noticeCount,
  isTestScheduled = false,
}: HomeLayoutInput): HomeLayout {
  // Enlarged text has both taller lines and more of them.
  const textGrowth = Math.max(fontScale, 1) ** 2;
  const headerHeight = HEADER_HEIGHT + (isTestScheduled ? TEST_BANNER_HEIGHT : 0);
  const freeHeight = Math.max(0, (visibleHeight - CALL_BUTTON_HEIGHT) / textGrowth - headerHeight);
  const leadingNoticeCount = Math.min(
    noticeCount,
    MAX_LEADING_NOTICE_COUNT,
    Math.floor(freeHeight / NOTICE_HEIGHT),
  );
  return {
    leadingNoticeCount,
    isDeviceCardLeading: freeHeight - leadingNoticeCount * NOTICE_HEIGHT >= DEVICE_CARD_HEIGHT,
  };
}
