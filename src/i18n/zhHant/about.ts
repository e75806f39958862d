import type { about as english } from '../en/about';

export const about: typeof english = {
  title: '關於 Woolsage',
  version: '版本 {{version}}',
  data: {
    title: '你的資料',
    local: {
      title: '只儲存在這支手機上',
      message: '沒有帳號、沒有追蹤，也沒有雲端。Woolsage 從不連上網路。',
    },
    deviceBackup: {
      title: '以及你的 iPhone 備份中',
      message: '如果開啟了 iPhone 裝置備份，資料也會包含在內。Android 的雲端備份不包含這些資料。',
    },
    export: {
      title: '記得留一份備份',
      message: '刪除 App 會一併刪除資料。請不時匯出備份，並存放在其他地方。',
    },
  },
  credits: '致謝',
  libraries: '開放原始碼程式庫',
  typeface: '字型 · SIL Open Font License 1.1',
  licenseSummary: '依 {{licenseId}} 授權條款使用。',
};
