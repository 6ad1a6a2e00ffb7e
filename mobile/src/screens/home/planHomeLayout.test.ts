import { planHomeLayout } from './planHomeLayout';

const LARGE_PHONE = { visibleHeight: 682, fontScale: 1 };
const SMALL_PHONE = { visibleHeight: 455, fontScale: 1 };

it('puts two notices and the device card above the call button on a large phone', () => {
  expect(planHomeLayout({ ...LARGE_PHONE, noticeCount: 5 })).toEqual({
    leadingNoticeCount: 2,
    isDeviceCardLeading: true,
  });
});

it('puts the device card above the call button on a small phone with no notice', () => {
  expect(planHomeLayout({ ...SMALL_PHONE, noticeCount: 0 }).isDeviceCardLeading).toBe(true);
});

it('puts only the first notice above the call button on a small phone', () => {
  expect(planHomeLayout({ ...SMALL_PHONE, noticeCount: 5 })).toEqual({
    leadingNoticeCount: 1,
    isDeviceCardLeading: false,
  });
});

it('puts the call button first at a font scale of 2', () => {
  expect(planHomeLayout({ ...SMALL_PHONE, fontScale: 2, noticeCount: 5 })).toEqual({
    leadingNoticeCount: 0,
    isDeviceCardLeading: false,
  });
});

it('makes room for the scheduled test banner on a small phone', () => {
  const layout = planHomeLayout({ ...SMALL_PHONE, noticeCount: 0, isTestScheduled: true });

  expect(layout.isDeviceCardLeading).toBe(false);
});
