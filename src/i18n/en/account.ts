import type { account as spanish } from '../es/account';

export const account: typeof spanish = {
  errors: {
    wrong_credentials: 'The e-mail or password is wrong.',
    email_in_use: 'That e-mail already has an account. Sign in.',
    weak_password: 'Use a password of at least 8 characters.',
    store_missing: 'This account has no store yet.',
    other_store: 'This phone belongs to another store. Sign out of it first.',
    outbox_not_empty: 'Some changes exist only on this phone. Upload them before you sign out.',
  },
  itemTypes: {
    'profile.update': 'Store details',
  },
  email: 'E-mail',
  password: 'Password',
  signIn: {
    title: 'Sign in',
    submit: 'Sign in',
  },
};
