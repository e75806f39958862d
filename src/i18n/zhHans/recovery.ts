import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  damaged: {
    title: '无法打开毛线库',
    message: '手机上保存的数据已损坏。导入备份即可找回毛线和作品。',
  },
  newerVersion: {
    title: 'Woolsage 需要更新',
    message: '毛线库由更新的版本保存。更新应用后，所有内容都还在。',
  },
  startEmpty: {
    action: '清空并重新开始',
    title: '清空并重新开始？',
    message: 'Woolsage 在这部手机上保存的毛线、作品、像素图和照片都将被清除，且无法撤销。',
    confirm: '全部清除',
  },
  error: {
    title: '出了点问题',
    message: 'Woolsage 无法显示此页面。已保存的内容都还在手机上。',
    retry: '返回毛线库',
  },
};
