/** @import { Locale, Profile } from '../../utils/types.js' */

/** @param {import('../db/tables.js').Db} db @param {string} id @returns {Promise<Profile>} */
export async function readProfile(db, id) {
  const profile = await db
    .selectFrom('profiles')
    .leftJoin('stores', 'stores.owner_id', 'profiles.id')
    .select(['profiles.id', 'email', 'display_name as displayName', 'locale', 'stores.id as storeId'])
    .where('profiles.id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...profile, role: profile.storeId === null ? null : 'owner' };
}

/**
 * @param {import('../db/database.js').Transaction} tx
 * @param {string} id
 * @param {{ displayName?: string, locale?: Locale }} change
 */
export async function changeProfile({ db }, id, { displayName, locale }) {
  if (displayName ?? locale) {
    await db
      .updateTable('profiles')
      .set({ display_name: displayName, locale })
      .where('id', '=', id)
      .execute();
  }
  return readProfile(db, id);
}
