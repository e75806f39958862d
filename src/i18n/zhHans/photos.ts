import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: '照片',
  add: '添加照片',
  addHint: '从相册选择或拍照，最多 {{limit}} 张',
  sources: { library: '从相册选择', camera: '拍照' },
  cover: '封面',
  numbered: '第 {{position}} 张，共 {{total}} 张',
  view: '查看照片',
  makeCover: '设为封面',
  remove: '移除照片',
  previous: '上一张',
  next: '下一张',
  missing: '这张照片已不在手机上。',
  picking: '正在等待照片…',
  progress: '正在添加第 {{position}} 张，共 {{total}} 张…',
  stillAdding: '照片还在添加中，请稍后再试。',
  limitReached: '最多 {{limit}} 张照片。移除一张后才能再添加。',
  limitExceeded: '最多 {{limit}} 张照片，多出的没有添加。',
  failed_one: '有 {{count}} 张照片未能添加。请换一张，或清理手机存储空间。',
  failed_other: '有 {{count}} 张照片未能添加。请换其他照片，或清理手机存储空间。',
  denied: {
    library: 'Woolsage 没有访问相册的权限。可以去设置中开启，也可以先不加照片。',
    camera: 'Woolsage 没有使用相机的权限。可以去设置中开启，也可以先不加照片。',
  },
  openSettings: '打开设置',
  draftRestored: '已恢复应用关闭前填写的内容，目前尚未保存。',
};
