import type { Phone } from './Phone';

export async function askQuestion(phone: Phone, question: string): Promise<void> {
  await phone.fill('Question', question);
  await phone.tap('Send question');
}
