/** @type {import('../migrate.js').Migration} */
export const messages = async () => {};
