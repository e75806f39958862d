import type { stash as english } from '../en/stash';

export const stash: typeof english = {
  addYarn: '添加毛线',
  newYarn: '新毛线',
  editYarn: '编辑毛线',
  searchPlaceholder: '名称、颜色或成分',
  empty: {
    title: '毛线库还是空的',
    message: '添加毛线后，Woolsage 会随着编织记下还剩多少。',
  },
  fields: {
    gramsPerSkein: '每团克数',
    lengthPerSkein: '每团长度',
    skeinCount: '团数',
  },
};
