import { defineErrors } from '@sycee/domain/errors';

export const deviceError = defineErrors({
  camera_denied: {
    en: 'Allow Sycee to use the camera in your phone’s settings.',
    zh: '请在手机设置中允许元宝使用相机。',
  },
  camera_unavailable: { en: 'The camera is not ready. Try again.', zh: '相机尚未就绪，请重试。' },
  microphone_denied: {
    en: 'Allow Sycee to use the microphone in your phone’s settings.',
    zh: '请在手机设置中允许元宝使用麦克风。',
  },
  location_denied: {
    en: 'Allow Sycee to use your location in your phone’s settings.',
    zh: '请在手机设置中允许元宝获取位置。',
  },
  location_unavailable: {
    en: 'Your location could not be found. Turn on location services and try again.',
    zh: '无法获取位置，请开启定位服务后重试。',
  },
  picked_file_too_large: {
    en: 'Choose a file of {{megabytes}} MB or less.',
    zh: '请选择不超过 {{megabytes}} MB 的文件。',
  },
  picked_file_unreadable: {
    en: 'This file could not be opened. Choose another.',
    zh: '无法打开该文件，请选择其他文件。',
  },
});

export function checkFileSize(size: number, maxBytes: number): void {
  if (size <= maxBytes) return;
  throw deviceError('picked_file_too_large', { megabytes: Math.round(maxBytes / 2 ** 20) });
}

export function refuseUnreadable(): never {
  throw deviceError('picked_file_unreadable');
}
