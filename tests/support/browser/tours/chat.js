import { KARIM, SEND, customerWrites } from '../chat.js';

const DAY_MS = 24 * 3_600_000;

/** A thread with each kind of bubble, a message's banner, the inbox, and a customer whom chat cannot reach. */
export async function chatTour({ t, newShop, inspect, words, locale, options }) {
  const { owner, start } = await newShop(t, { locale });
  const customer = { name: 'Association des résidents du quartier administratif', phone: '+212600000001' };
  const daysAgo = (count) => ({ sentAt: new Date(Date.now() - count * DAY_MS).toISOString() });
  await customerWrites(owner, { name: 'خديجة العلوي', phone: '+212600000002' }, ['شكرا بزاف'], daysAgo(12));
  const { id, path } = await customerWrites(owner, customer, ['Vous livrez à Maârif ?'], daysAgo(1));
  const reply = (text) => owner.post(`/customers/${id}/messages`, { text });
  await owner.post(`/customers/${id}/messages/read`, { upTo: (await reply('Oui, jusqu’à 21 h.')).id });
  owner.markRead({ id });
  await reply('مرحبا، الطلب ديالك واجد');
  await customerWrites(owner, customer, ['بغيت 2 Coca Zéro، عيط ليا على 06 12 34 56 78\nMerci !']);

  const app = await start({ locale, path, ...options });
  await app.see(words.chat.firstUnread);
  await inspect(app, 'chat');
  await app.fill({ [words.chat.field]: 'C’est noté.' });
  await app.dropNext(SEND, () => app.tap(words.chat.send));
  await app.button(words.chat.retry).waitFor();
  await app.fill({ [words.chat.field]: 'Le livreur arrive. '.repeat(54) });
  await customerWrites(owner, KARIM, ['Salam', 'واش كاين الحليب اليوم؟']);
  await app.button(words.common.dismiss).waitFor();
  await inspect(app, 'chat-unsent');
  await app.tap(words.common.back);
  await app.see('خديجة العلوي');
  await inspect(app, 'inbox');

  const walkIn = await owner.post('/customers', { name: 'Hassan', phone: '0600000003' });
  await app.page.goto(new URL(`/customers/${walkIn.id}/chat`, app.page.url()).href);
  await app.see(words.chat.cannot.title);
  await inspect(app, 'chat-unreachable');
}
