/** "1 task", "3 tasks", or with an irregular `pluralNoun`, "3 entries". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : pluralNoun}`;
}
