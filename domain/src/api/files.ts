import { defineErrors } from '../errors';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;
/** The pixels kept along a photo's longer side: enough to read small print. */
export const PHOTO_SIDE = 2400;

export const fileError = defineErrors({
  image_too_large: {
    status: 413,
    en: 'This image is over 10 MB. Choose a smaller one.',
    zh: '图片超过 10 MB，请选择较小的图片。',
  },
  image_unreadable: {
    en: 'This is not a photo that can be read. Use a JPEG, PNG, WebP or HEIC of up to 64 megapixels.',
    zh: '无法读取该图片。请使用 6400 万像素以内的 JPEG、PNG、WebP 或 HEIC 图片。',
  },
  table_not_text: {
    en: 'This file is not UTF-8 text. In your spreadsheet, save it as "CSV UTF-8".',
    zh: '该文件不是 UTF-8 文本。请在表格软件中另存为“CSV UTF-8”。',
  },
  table_empty: { en: 'This file has no rows of data.', zh: '该文件没有数据行。' },
  table_column_missing: {
    en: 'No column is headed {{names}}. Name the columns in a row above the data.',
    zh: '找不到标题为 {{names}} 的列。请在数据上方加一行列标题。',
  },
  table_column_repeated: {
    en: 'The columns "{{first}}" and "{{second}}" mean the same. Remove or rename one.',
    zh: '“{{first}}”和“{{second}}”两列含义相同，请删除或重命名其中一列。',
  },
  table_quote_unclosed: {
    en: 'Line {{line}}: a quotation mark is not closed.',
    zh: '第 {{line}} 行：引号未闭合。',
  },
  table_row_too_wide: {
    en: 'Line {{line}} has more values than there are columns. Put quotation marks around a value that contains "{{separator}}".',
    zh: '第 {{line}} 行的值多于列数。含有“{{separator}}”的值请加上引号。',
  },
  table_too_long: {
    en: 'This file has more than {{max}} rows. Split it.',
    zh: '该文件超过 {{max}} 行，请拆分后上传。',
  },
  table_value_invalid: {
    en: 'Line {{line}}, "{{value}}": {{reason}}',
    zh: '第 {{line}} 行“{{value}}”：{{reasonZh}}',
  },
});
