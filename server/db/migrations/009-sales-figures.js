/** @type {import('../migrate.js').Migration} */
export const salesFigures = async () => {};
