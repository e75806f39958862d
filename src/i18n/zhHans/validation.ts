import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: '请填写此项。',
  invalid: '请检查此项。',
  numberRequired: '请输入数字。',
  notANumber: '请只输入数字，如 12 或 1.5。',
  ambiguousNumber: '请不要加千位分隔符，如 1200。',
  wholeNumber: '请输入整数。',
  minimum: '不能小于 {{limit}}。',
  exclusiveMinimum: '请输入大于 {{limit}} 的数字。',
  maximum: '不能大于 {{limit}}。',
  tooManyDecimals: '最多保留 {{limit}} 位小数。',
  textTooLong: '最多 {{limit}} 个字符。',
  invalidColor: '请输入六位色值，如 #7F9B63。',
  duplicateFiber: '这种成分已经填过了。',
  fiberTotal: '合计须为 100。',
  finishBeforeStart: '完成日期不能早于开始日期。',
  leftoverTooLarge: '可供此作品使用的共 {{limit}} g，剩余量必须小于它。',
  usageTooLarge: '每款毛线在一个作品中最多用 {{limit}} g 或 {{limit}} m。',
  intervalRequired: '请填写每隔几行一次。',
};
