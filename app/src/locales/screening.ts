import { defineWords } from './words';

export const screeningWords = defineWords('screening', {
  title: ['Screening lists', '筛查名单'],
  tryOne: ['Check a name or address', '查询姓名或地址'],
  notListed: ['On none of the lists.', '不在任何名单中。'],
  hit: ['On {{list}}: {{value}}', '命中“{{list}}”：{{value}}'],
  empty: ['Nothing is screened until you upload a list.', '上传名单后才会开始筛查。'],
  names_one: ['{{count}} name', '{{count}} 个姓名'],
  names_other: ['{{count}} names', '{{count}} 个姓名'],
  addresses_one: ['{{count}} address', '{{count}} 个地址'],
  addresses_other: ['{{count}} addresses', '{{count}} 个地址'],
  add: ['Upload a list', '上传名单'],
  format: [
    'A CSV file with a column headed Name, Address or both. Aliases, Date of birth and Note are optional.',
    'CSV 文件需包含“姓名”或“地址”列，“别名”“出生日期”“备注”列可选。',
  ],
  file: ['CSV file', 'CSV 文件'],
  chooseFile: ['Choose', '请选择'],
  listName: ['Name of the list', '名单名称'],
  listNameHint: ['A list with the same name is replaced.', '同名名单将被替换。'],
  listNameInvalid: ['Give the list a name.', '请填写名单名称。'],
  upload: ['Upload', '上传'],
  uploaded: ['List saved', '名单已保存'],
  reopened_one: [
    '{{count}} verified user matched, and is back in the identity queue.',
    '{{count}} 位已认证用户命中名单，已退回身份审核队列。',
  ],
  reopened_other: [
    '{{count}} verified users matched, and are back in the identity queue.',
    '{{count}} 位已认证用户命中名单，已退回身份审核队列。',
  ],
  remove: ['Remove', '删除'],
  removeList: ['Remove {{name}}', '删除{{name}}'],
  removeText: [
    'Names and addresses will no longer be screened against this list.',
    '删除后，将不再按该名单筛查姓名和地址。',
  ],
});
