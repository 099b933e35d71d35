export const en = {
  app: { name: 'Store Owner', tagline: 'Orders, stock and deliveries, always right.' },
  common: {
    back: 'Back',
    save: 'Save',
    cancel: 'Cancel',
    done: 'Done',
    retry: 'Try again',
    loading: 'Loading',
    choose: 'Choose',
    clearSearch: 'Clear the search',
    all: 'All',
    total: 'Total',
    currency: 'DH',
    money: '{{amount}}\u00a0DH',
    language: 'Language',
    dismiss: 'Dismiss',
    moreActions: 'More actions',
    close: 'Close',
    delete: 'Delete',
  },
  beside: {
    titles: {
      orders: 'No order is open',
      products: 'No product is open',
      customers: 'No customer is open',
      more: 'Your store’s settings',
    },
    hints: {
      orders: 'Choose one in the list to see it here.',
      products: 'Choose one in the list to change it, or add a new one.',
      customers: 'Choose one in the list to see their habits, or to write to them.',
      more: 'Choose what to change in the menu.',
    },
  },
  list: {
    restNotKept: 'The rest will load when the connection is back.',
    failed: 'This could not be loaded',
    notKept: 'This was not kept on the device. It will load when the connection is back.',
  },
  offline: {
    title: 'Offline: you can look, but not change',
    since: 'Last synced {{time}}',
    failing: 'The server is in trouble: changes may not be saved',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  app: { name: 'Store Owner', tagline: 'Commandes, stock et livraisons, toujours à jour.' },
  common: {
    back: 'Retour',
    save: 'Enregistrer',
    cancel: 'Annuler',
    done: 'OK',
    retry: 'Réessayer',
    loading: 'Chargement',
    choose: 'Choisir',
    clearSearch: 'Effacer la recherche',
    all: 'Tout',
    total: 'Total',
    currency: 'DH',
    money: '{{amount}}\u00a0DH',
    language: 'Langue',
    dismiss: 'Fermer',
    moreActions: 'Autres actions',
    close: 'Fermer',
    delete: 'Supprimer',
  },
  beside: {
    titles: {
      orders: 'Aucune commande ouverte',
      products: 'Aucun produit ouvert',
      customers: 'Aucun client ouvert',
      more: 'Les réglages de votre boutique',
    },
    hints: {
      orders: 'Choisissez-en une dans la liste pour l’afficher ici.',
      products: 'Choisissez-en un dans la liste pour le modifier, ou ajoutez-en un.',
      customers: 'Choisissez-en un dans la liste pour voir ses habitudes ou lui écrire.',
      more: 'Choisissez dans le menu ce que vous voulez modifier.',
    },
  },
  list: {
    restNotKept: 'La suite s’affichera au retour de la connexion.',
    failed: 'Chargement impossible',
    notKept: 'Ces données ne sont pas sur l’appareil. Elles s’afficheront au retour de la connexion.',
  },
  offline: {
    title: 'Hors ligne\u00a0: consultation seule',
    since: 'Dernière synchro\u00a0: {{time}}',
    failing: 'Le serveur est en difficulté\u00a0: l’enregistrement peut échouer',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  app: { name: 'Store Owner', tagline: 'الطلبات والمخزون والتوصيل، مضبوطة دائمًا.' },
  common: {
    back: 'رجوع',
    save: 'حفظ',
    cancel: 'إلغاء',
    done: 'تم',
    retry: 'إعادة المحاولة',
    loading: 'جارٍ التحميل',
    choose: 'اختر',
    clearSearch: 'مسح البحث',
    all: 'الكل',
    total: 'المجموع',
    currency: 'درهم',
    money: '{{amount}}\u00a0درهم',
    language: 'اللغة',
    dismiss: 'إغلاق',
    moreActions: 'إجراءات أخرى',
    close: 'إغلاق',
    delete: 'حذف',
  },
  beside: {
    titles: {
      orders: 'لا يوجد طلب مفتوح',
      products: 'لا يوجد منتج مفتوح',
      customers: 'لا يوجد زبون مفتوح',
      more: 'إعدادات متجرك',
    },
    hints: {
      orders: 'اختر طلبًا من القائمة ليظهر هنا.',
      products: 'اختر منتجًا من القائمة لتعديله، أو أضف منتجًا جديدًا.',
      customers: 'اختر زبونًا من القائمة لترى عاداته أو لتراسله.',
      more: 'اختر من القائمة ما تريد تعديله.',
    },
  },
  list: {
    restNotKept: 'سيظهر الباقي عند عودة الاتصال.',
    failed: 'تعذّر التحميل',
    notKept: 'هذه البيانات غير محفوظة على الجهاز. ستظهر عند عودة الاتصال.',
  },
  offline: {
    title: 'لا يوجد اتصال: الاطلاع فقط',
    since: 'آخر مزامنة: {{time}}',
    failing: 'الخادم يواجه مشكلة: قد لا تُحفظ التغييرات',
  },
};
