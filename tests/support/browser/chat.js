export const FATIMA = { name: 'Fatima', phone: '+212600000011' };
export const KARIM = { name: 'Karim', phone: '+212600000012' };

export const SEND = 'POST /customers/:id/messages';

/** The customer writes each text, and the server takes them in. Gives their id, and their thread's address. */
export async function customerWrites(owner, customer, texts, more) {
  const written = texts.map((text) => owner.writeMessage(customer, text, more));
  const { customerId: id } = await owner.received(written.at(-1));
  return { id, path: `/customers/${id}/chat` };
}

/** The store's messages, as the channel reads them. */
export const repliesTo = (owner, customer) =>
  owner
    .readMessages(customer)
    .filter(({ sender }) => sender === 'store')
    .map(({ text }) => text);

export const unreadCount = async (owner) => (await owner.get('/conversations')).unreadCount;

/** The bubbles as a screen reader says them, oldest first, without their times. */
export const bubbles = (app) =>
  app.page
    .getByRole('region')
    .getByRole('group')
    .evaluateAll((nodes) => nodes.map((node) => node.ariaLabel.replace(/, \d\d:\d\d/, '')));

export async function write(app, text) {
  await app.fill({ Message: text });
  await app.tap('Send');
}
