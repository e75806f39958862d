import type { time as english } from '../en/time';

export const time: typeof english = {
  title: '时间',
  log: '记录',
  timeLog: '时间记录',
  start: '开始',
  startTimer: '开始计时',
  stopAndSave: '停止并保存',
  keepRunning: '继续计时',
  ready: '随时可以开始',
  since: '{{time}} 开始编织',
  inTotal: '总计',
  lastWeek: '最近 7 天',
  entries: '明细',
  entryCount_one: '{{count}} 条记录',
  entryCount_other: '{{count}} 条记录',
  empty: '开始计时，或补记已经织过的时间。',
  addEntry: '添加时间',
  editEntry: '编辑时间',
  entryDeleted: '记录已删除',
  minutes: '分钟',
  date: '日期',
  noDate: '无日期',
  logged: '已记录 {{duration}}',
  nothingLogged: '不足 30 秒，未作记录。',
  stillRunning: {
    title: '计时器还在计时',
    message: '要停止并把时间记入“{{name}}”吗？',
  },
  switchTimer: {
    title: '切换计时器？',
    message: '“{{name}}”正在计时。会先保存那段时间，再开始新的计时。',
    confirm: '切换',
  },
  review: {
    idle: {
      title: '忘记停止计时了？',
      message: '已计时 {{duration}}，但最后一次计数是很久以前。',
    },
    longEntry: {
      title: '超过一天？',
      message: '这条记录长达 {{duration}}，请确认分钟数。',
    },
    clockSetBack: {
      title: '织了多久？',
      message: '计时期间手机时间被调早了，无法算出时长。',
    },
    untilLastCount: '到最后一次计数',
    wholeRun: '全部时间',
    minutesToLog: '要记录的分钟数',
    confirm: '记录时间',
  },
};
