/** Lower-cases `text` and removes diacritics, so that `Đổ xăng` matches `do xang`. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[đð]/g, 'd');
}
