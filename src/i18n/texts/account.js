export const en = {
  account: {
    welcome: 'Welcome back',
    signIn: 'Sign in',
    signUp: 'Create an account',
    createAccount: 'Create my account',
    haveAccount: 'I already have an account',
    displayName: 'Your name',
    email: 'Email',
    password: 'Password',
    showPassword: 'Show the password',
    hidePassword: 'Hide the password',
    signInAs: 'Sign in with this email',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  account: {
    welcome: 'Bienvenue',
    signIn: 'Se connecter',
    signUp: 'Créer un compte',
    createAccount: 'Créer mon compte',
    haveAccount: 'J’ai déjà un compte',
    displayName: 'Votre nom',
    email: 'E-mail',
    password: 'Mot de passe',
    showPassword: 'Afficher le mot de passe',
    hidePassword: 'Masquer le mot de passe',
    signInAs: 'Se connecter avec cet e-mail',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  account: {
    welcome: 'مرحبًا بك',
    signIn: 'تسجيل الدخول',
    signUp: 'إنشاء حساب',
    createAccount: 'أنشئ حسابي',
    haveAccount: 'لديّ حساب',
    displayName: 'اسمك',
    email: 'البريد الإلكتروني',
    password: 'كلمة السر',
    showPassword: 'إظهار كلمة السر',
    hidePassword: 'إخفاء كلمة السر',
    signInAs: 'الدخول بهذا البريد',
  },
};
