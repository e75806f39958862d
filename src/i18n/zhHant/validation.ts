import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: '請填寫這個欄位。',
  invalid: '請檢查這個欄位。',
  numberRequired: '請輸入數字。',
  notANumber: '請只輸入數字，例如 12 或 1.5。',
  ambiguousNumber: '請勿加千分位符號，例如 1200。',
  wholeNumber: '請輸入整數。',
  minimum: '不可小於 {{limit}}。',
  exclusiveMinimum: '請輸入大於 {{limit}} 的數字。',
  maximum: '不可大於 {{limit}}。',
  tooManyDecimals: '最多到小數點後 {{limit}} 位。',
  textTooLong: '最多 {{limit}} 個字元。',
  invalidColor: '請輸入六位色碼，例如 #7F9B63。',
  duplicateFiber: '這種成分已經列出。',
  fiberTotal: '總和須為 100。',
  finishBeforeStart: '完成日期不可早於開始日期。',
  leftoverTooLarge: '這件作品可用的共 {{limit}} g，剩餘量必須比它少。',
  usageTooLarge: '每款毛線在一件作品中最多用 {{limit}} g 或 {{limit}} m。',
  intervalRequired: '請填寫每幾段一次。',
};
