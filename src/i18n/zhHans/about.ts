import type { about as english } from '../en/about';

export const about: typeof english = {
  title: '关于 Woolsage',
  version: '版本 {{version}}',
  data: {
    title: '你的数据',
    local: {
      title: '只保存在这部手机上',
      message: '没有账号，没有追踪，没有云端。Woolsage 从不联网。',
    },
    deviceBackup: {
      title: '以及你的 iPhone 备份中',
      message: '如果开启了 iPhone 整机备份，数据也会包含在内。Android 的云备份不包含这些数据。',
    },
    export: {
      title: '记得留一份备份',
      message: '删除应用会同时删除数据。请不时导出备份，并存放在别处。',
    },
  },
  credits: '致谢',
  libraries: '开源库',
  typeface: '字体 · SIL Open Font License 1.1',
  licenseSummary: '依据 {{licenseId}} 许可证使用。',
};
