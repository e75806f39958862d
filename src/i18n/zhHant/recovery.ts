import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  damaged: {
    title: '無法開啟毛線庫',
    message: '手機上儲存的資料已毀損。匯入備份就能找回毛線與作品。',
  },
  newerVersion: {
    title: 'Woolsage 需要更新',
    message: '毛線庫是由較新的版本儲存的。更新 App 後，所有內容都還在。',
  },
  startEmpty: {
    action: '清空並重新開始',
    title: '要清空並重新開始嗎？',
    message: 'Woolsage 儲存在這支手機上的毛線、作品、配色圖與照片都會被清除，且無法復原。',
    confirm: '全部清除',
  },
  error: {
    title: '發生了一點問題',
    message: 'Woolsage 無法顯示這個畫面。已儲存的內容都還在手機上。',
    retry: '回到毛線庫',
  },
};
