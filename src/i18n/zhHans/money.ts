import type { money as english } from '../en/money';

export const money: typeof english = {
  title: '费用',
  cost: '成本',
  incompleteCost: '成本（缺价格）',
  yarn: '毛线',
  addCost: '添加成本',
  editCost: '编辑成本',
  costDeleted: '成本已删除',
  costPlaceholder: '纽扣',
  amount: '金额',
  totalCost: '总成本',
  estimatedValue: '估价',
  estimatedValueField: '成品大约值多少',
  profit: '估价减成本',
  perHour: '每编织一小时 {{amount}}',
  pricePerSkein: '每团价格',
  usageCost: '所用 {{grams}} 的成本',
  missingPrice: '“{{name}}”没有价格，未计入总成本。',
  addPrice: '填写价格',
};
