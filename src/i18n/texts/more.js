export const en = {
  more: {
    title: 'More',
    store: 'My store',
    edit: 'Edit details',
    saved: 'Store details saved',
    account: 'Account',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'This device will forget the store and stop showing its orders.',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  more: {
    title: 'Plus',
    store: 'Ma boutique',
    edit: 'Modifier les informations',
    saved: 'Informations enregistrées',
    account: 'Compte',
    signOut: 'Se déconnecter',
    signOutTitle: 'Se déconnecter\u00a0?',
    signOutMessage: 'Cet appareil oubliera la boutique et n’affichera plus ses commandes.',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  more: {
    title: 'المزيد',
    store: 'متجري',
    edit: 'تعديل المعلومات',
    saved: 'تم حفظ معلومات المتجر',
    account: 'الحساب',
    signOut: 'تسجيل الخروج',
    signOutTitle: 'تسجيل الخروج؟',
    signOutMessage: 'ستُمسح بيانات المتجر من هذا الجهاز ولن تظهر عليه طلباته.',
  },
};
