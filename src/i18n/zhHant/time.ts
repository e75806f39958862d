import type { time as english } from '../en/time';

export const time: typeof english = {
  title: '時間',
  log: '紀錄',
  timeLog: '時間紀錄',
  start: '開始',
  startTimer: '開始計時',
  stopAndSave: '停止並儲存',
  keepRunning: '繼續計時',
  ready: '隨時可以開始',
  since: '{{time}} 開始編織',
  inTotal: '總計',
  lastWeek: '最近 7 天',
  entries: '明細',
  entryCount_one: '{{count}} 筆紀錄',
  entryCount_other: '{{count}} 筆紀錄',
  empty: '開始計時，或補登已經織過的時間。',
  addEntry: '新增時間',
  editEntry: '編輯時間',
  entryDeleted: '已刪除紀錄',
  minutes: '分鐘',
  date: '日期',
  noDate: '無日期',
  logged: '已記錄 {{duration}}',
  nothingLogged: '不到 30 秒，未列入紀錄。',
  stillRunning: {
    title: '計時器還在計時',
    message: '要停止並把時間記入「{{name}}」嗎？',
  },
  switchTimer: {
    title: '要切換計時器嗎？',
    message: '「{{name}}」正在計時。會先儲存那段時間，再開始新的計時。',
    confirm: '切換',
  },
  review: {
    idle: {
      title: '忘了停止計時嗎？',
      message: '已計時 {{duration}}，但最後一次計數是很久以前。',
    },
    longEntry: {
      title: '超過一天？',
      message: '這筆紀錄長達 {{duration}}，請確認分鐘數。',
    },
    clockSetBack: {
      title: '織了多久？',
      message: '計時期間手機時間被往回調，無法算出時間長度。',
    },
    untilLastCount: '到最後一次計數',
    wholeRun: '全部時間',
    minutesToLog: '要記錄的分鐘數',
    confirm: '記錄時間',
  },
};
