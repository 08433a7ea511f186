/** Undoes a Chinese keyboard's wide forms. NFKC over the whole text would also read 10² as 102. */
export const toHalfWidth = (text: string) =>
  text.replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC')).replace(/。/g, '.');
