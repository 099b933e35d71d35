export const en = {
  leave: {
    title: 'Leave without saving?',
    message: 'What you entered will be lost.',
    yes: 'Leave',
    no: 'Keep editing',
    savingTitle: 'Still saving',
    savingMessage:
      'If you leave, you will be told how it ends. If it fails, you will have to enter it again.',
    wait: 'Wait',
  },
  outcome: {
    unsure: 'No reply yet. Checking whether this was saved:',
    saved: 'Saved:',
    unsaved: 'Not saved:',
    late: 'An earlier attempt was saved after all, without any change made since:',
  },
  elsewhere: { changed: 'Changed meanwhile to: {{value}}', cleared: 'Cleared meanwhile.' },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  leave: {
    title: 'Quitter sans enregistrer\u00a0?',
    message: 'Votre saisie sera perdue.',
    yes: 'Quitter',
    no: 'Continuer la saisie',
    savingTitle: 'Enregistrement en cours',
    savingMessage:
      'Si vous quittez, le résultat vous sera indiqué. En cas d’échec, il faudra tout ressaisir.',
    wait: 'Attendre',
  },
  outcome: {
    unsure: 'Pas encore de réponse. Vérification de l’enregistrement\u00a0:',
    saved: 'Enregistré\u00a0:',
    unsaved: 'Non enregistré\u00a0:',
    late: 'Un envoi précédent a finalement abouti, sans les modifications faites depuis\u00a0:',
  },
  elsewhere: { changed: 'Modifié entre-temps\u00a0: {{value}}', cleared: 'Effacé entre-temps.' },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  leave: {
    title: 'الخروج دون حفظ؟',
    message: 'سيضيع ما أدخلته.',
    yes: 'خروج',
    no: 'متابعة التعديل',
    savingTitle: 'الحفظ جارٍ',
    savingMessage: 'إذا خرجت فسنخبرك بالنتيجة. وإن فشل الحفظ فعليك إدخال البيانات من جديد.',
    wait: 'انتظار',
  },
  outcome: {
    unsure: 'لم يصل ردّ بعد. جارٍ التحقق من حفظ:',
    saved: 'تم الحفظ:',
    unsaved: 'لم يتم الحفظ:',
    late: 'حُفظت محاولة سابقة في النهاية، دون ما عُدّل بعدها:',
  },
  elsewhere: { changed: 'تغيّر في هذه الأثناء إلى: {{value}}', cleared: 'مُسح في هذه الأثناء.' },
};
