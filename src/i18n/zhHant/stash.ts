import type { stash as english } from '../en/stash';

export const stash: typeof english = {
  addYarn: '新增毛線',
  newYarn: '新毛線',
  editYarn: '編輯毛線',
  searchPlaceholder: '名稱、顏色或成分',
  empty: {
    title: '毛線庫還是空的',
    message: '新增毛線後，Woolsage 會隨著編織記錄還剩多少。',
  },
  fields: {
    gramsPerSkein: '每球克數',
    lengthPerSkein: '每球長度',
    skeinCount: '球數',
  },
};
