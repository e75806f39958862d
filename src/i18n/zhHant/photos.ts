import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: '照片',
  add: '新增照片',
  addHint: '從相簿挑選或拍照，最多 {{limit}} 張',
  sources: { library: '從相簿挑選', camera: '拍照' },
  cover: '封面',
  numbered: '第 {{position}} 張，共 {{total}} 張',
  view: '檢視照片',
  makeCover: '設為封面',
  remove: '移除照片',
  previous: '上一張',
  next: '下一張',
  missing: '手機裡已經沒有這張照片。',
  picking: '正在等候照片…',
  progress: '正在加入第 {{position}} 張，共 {{total}} 張…',
  stillAdding: '照片還在加入中，請稍候再試。',
  limitReached: '最多可放 {{limit}} 張照片。請先移除一張再新增。',
  limitExceeded: '最多可放 {{limit}} 張照片，其餘的沒有加入。',
  failed_one: '有 {{count}} 張照片無法加入。請改選別張，或釋出手機儲存空間。',
  failed_other: '有 {{count}} 張照片無法加入。請改選其他照片，或釋出手機儲存空間。',
  denied: {
    library: 'Woolsage 沒有取用相簿的權限。你可以到「設定」開啟，或先不放照片。',
    camera: 'Woolsage 沒有取用相機的權限。你可以到「設定」開啟，或先不放照片。',
  },
  openSettings: '前往設定',
  draftRestored: '已還原 App 關閉前輸入的內容，目前尚未儲存。',
};
