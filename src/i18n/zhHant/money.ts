import type { money as english } from '../en/money';

export const money: typeof english = {
  title: '費用',
  cost: '成本',
  incompleteCost: '成本（缺價格）',
  yarn: '毛線',
  addCost: '新增成本',
  editCost: '編輯成本',
  costDeleted: '已刪除成本',
  costPlaceholder: '鈕扣',
  amount: '金額',
  totalCost: '總成本',
  estimatedValue: '估價',
  estimatedValueField: '成品大約值多少',
  profit: '估價減成本',
  perHour: '每編織一小時 {{amount}}',
  pricePerSkein: '每球價格',
  usageCost: '所用 {{grams}} 的成本',
  missingPrice: '「{{name}}」沒有價格，未計入總成本。',
  addPrice: '填寫價格',
};
