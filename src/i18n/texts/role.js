export const en = {
  role: {
    title: 'How will you use the app?',
    names: {
      owner: 'Owner',
      courier: 'Courier',
    },
    hints: {
      owner: 'I run a store: its products, stock and orders.',
      courier: 'I deliver for a store, which gave me a code.',
    },
    lasting: 'You can go back on this until you open or join a store.',
    alreadyOwner: 'This account has opened a store, so it cannot join one.',
    alreadyCourier: 'This account is already a courier’s, so no store was opened.',
  },
  join: {
    title: 'Join a store',
    intro: 'Ask the store for its invite code. Its owner finds it in More, under Couriers.',
    code: 'Invite code',
    codeHint: '6 letters and digits, good for 48 hours.',
    phone: 'Your phone',
    phoneHint: 'Your stores will call you on it.',
    submit: 'Join the store',
    another: 'Join another store',
    anotherHint: 'With its invite code',
    joined: 'You deliver for {{store}}',
    deactivated:
      '{{store}} has deactivated you, and a code does not undo that. Ask its owner to make you active again.',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  role: {
    title: 'Comment utiliserez-vous l’application\u00a0?',
    names: {
      owner: 'Commerçant',
      courier: 'Livreur',
    },
    hints: {
      owner: 'Je gère une boutique\u00a0: produits, stock et commandes.',
      courier: 'Je livre pour une boutique, qui m’a donné un code.',
    },
    lasting: 'Vous pouvez changer d’avis tant que vous n’avez ni ouvert ni rejoint de boutique.',
    alreadyOwner: 'Ce compte a ouvert une boutique\u00a0: il ne peut pas en rejoindre une.',
    alreadyCourier: 'Ce compte est déjà celui d’un livreur\u00a0: aucune boutique n’a été ouverte.',
  },
  join: {
    title: 'Rejoindre une boutique',
    intro: 'Demandez son code d’invitation à la boutique. Le commerçant le trouve dans Plus, sous Livreurs.',
    code: 'Code d’invitation',
    codeHint: '6 lettres et chiffres, valables 48 heures.',
    phone: 'Votre téléphone',
    phoneHint: 'Vos boutiques vous appelleront à ce numéro.',
    submit: 'Rejoindre la boutique',
    another: 'Rejoindre une autre boutique',
    anotherHint: 'Avec son code d’invitation',
    joined: 'Vous livrez pour {{store}}',
    deactivated:
      '{{store}} vous a désactivé, et un code n’y change rien. Demandez au commerçant de vous réactiver.',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  role: {
    title: 'كيف ستستعمل التطبيق؟',
    names: {
      owner: 'تاجر',
      courier: 'موزّع',
    },
    hints: {
      owner: 'أدير متجرًا: المنتجات والمخزون والطلبات.',
      courier: 'أوصّل طلبات متجر أعطاني رمزًا.',
    },
    lasting: 'يمكنك تغيير اختيارك ما دمت لم تفتح متجرًا أو تنضم إلى متجر.',
    alreadyOwner: 'هذا الحساب فتح متجرًا، فلا يمكنه الانضمام إلى متجر.',
    alreadyCourier: 'هذا حساب موزّع، لذلك لم يُفتح أي متجر.',
  },
  join: {
    title: 'الانضمام إلى متجر',
    intro: 'اطلب رمز الدعوة من المتجر. يجده التاجر في «المزيد»، ضمن «الموزّعون».',
    code: 'رمز الدعوة',
    codeHint: '6 حروف وأرقام، صالحة لمدة 48 ساعة.',
    phone: 'رقم هاتفك',
    phoneHint: 'ستتصل بك متاجرك على هذا الرقم.',
    submit: 'انضم إلى المتجر',
    another: 'الانضمام إلى متجر آخر',
    anotherHint: 'برمز الدعوة الخاص به',
    joined: 'أنت توصّل طلبات {{store}}',
    deactivated: 'أوقفك {{store}}، والرمز لا يلغي ذلك. اطلب من التاجر إعادة تفعيلك.',
  },
};
