import type { account as spanish } from '../es/account';

export const account: typeof spanish = {
  errors: {
    wrong_credentials: 'The email or password is wrong.',
    email_in_use: 'That email already has an account. Sign in.',
    weak_password: 'Use a password of at least 8 characters.',
    recent_sign_in_required:
      'Several minutes passed, so for your security nothing was deleted. Confirm again.',
    store_missing: 'This account has no store yet.',
    other_store: 'This phone belongs to another store. Sign out of it first.',
    outbox_not_empty:
      'Some changes exist only on this phone. Upload them first from Pending uploads.',
    wrong_pin: 'Wrong PIN.',
    pin_delayed: 'Too many attempts. Wait {{seconds}} seconds.',
    pin_disabled: 'This PIN is blocked. Tap “I forgot my PIN” to create another.',
  },
  itemTypes: {
    'profile.update': 'Store details',
  },
  tagline: 'Keep selling, with or without signal',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: {
    submit: 'Sign in',
    withEmail: 'Sign in by email',
    forgotPassword: 'I forgot my password',
    createStore: 'Create my store for free',
    join: 'I have a code',
  },
  legal: {
    section: 'Legal',
    consent: 'By continuing you accept the terms and the privacy notice.',
    privacyNotice: 'Privacy notice',
    terms: 'Terms of use',
  },
  signUp: {
    title: 'Create your store',
    free: 'Start on the Free plan. No card needed.',
    unfinished:
      'Your account exists, but its store was not created. Fill this in and confirm your password.',
    storeSection: 'Your store',
    accountSection: 'Your account',
    ownerName: 'Your name',
    submit: 'Create store',
  },
  store: {
    name: 'Store name',
    rfc: 'RFC (optional)',
    timezone: 'Time zone',
  },
  timezones: {
    central: {
      label: 'Central time',
      places: 'Mexico City, Guadalajara, Monterrey and most of the country',
    },
    southeast: {
      label: 'Southeast time',
      places: 'Quintana Roo',
    },
    pacific: {
      label: 'Pacific time',
      places: 'Sonora, Sinaloa, Nayarit and Baja California Sur',
    },
    northwest: {
      label: 'Northwest time',
      places: 'Baja California',
    },
    northeastBorder: {
      label: 'Northeast border',
      places: 'Matamoros, Reynosa, Nuevo Laredo, Piedras Negras and Ojinaga',
    },
    juarez: {
      label: 'Ciudad Juárez',
      places: 'Northwest border of Chihuahua',
    },
  },
  reset: {
    title: 'Reset password',
    hint: 'We will send you a link to choose a new password.',
    submit: 'Send link',
    sentTitle: 'Check your email',
    sent: 'If {{email}} has an account, the link will arrive in a few minutes. Look in your spam folder too.',
  },
  join: {
    title: 'Join with a code',
    hint: 'Type or scan the code that the owner created for you in More › Team.',
    code: 'Invite code',
    scan: 'Scan QR',
    type: 'Type the code',
    submit: 'Join',
  },
  signInAgain: {
    title: 'Sign in again',
    passwordHint: 'Confirm your password. Your sales and changes are still saved on this phone.',
    codeHint:
      'Ask the owner for a new code: More › Team › {{name}}. Your sales are still saved on this phone.',
  },
  expired: {
    someone: 'Someone',
    other: '{{name}} must sign in again to upload their changes. They are still saved.',
    signedOut:
      '{{name}} signed out with changes left to upload. They upload after the next sign-in on this phone, from More › Switch user.',
  },
  ended: {
    title: 'Your session has ended',
    badge: 'Signed out',
    staff:
      'The owner of {{store}} closed your sessions, {{name}}. Ask them for a new code to sign in again.',
    owner: 'Your password changed or your session expired. Sign in again to continue in {{store}}.',
    saved: 'Nothing is lost: everything stays on this phone and uploads when you sign in again.',
  },
  storeDeleted: {
    title: 'This store was deleted',
    message: 'The owner deleted {{store}} and its accounts. It can no longer sell.',
    unsent_one: '{{count}} change was never uploaded',
    unsent_other: '{{count}} changes were never uploaded',
    unsentHint: 'The store can no longer receive anything. If money is involved, tell the owner.',
    action: 'Remove from this phone',
    question: 'Remove {{store}} from this phone?',
    consequence: 'This erases its data and everything that was not uploaded. It cannot be undone.',
    confirm: 'Remove',
  },
  pin: {
    title: 'Your PIN',
    greeting: 'Hello, {{name}}',
    choose: 'Choose a 4-digit PIN',
    repeat: 'Repeat your PIN',
    enter: 'Enter your PIN',
    current: 'Enter your current PIN',
    hint: 'It unlocks your account on this phone, even with no signal.',
    joinHint: 'It lets you into {{store}} on this phone, even with no signal.',
    sharingHint: 'Before you share the phone, protect your account so that nobody else opens it.',
    mismatch: 'The PINs do not match. Choose it again.',
    delay: 'Too many attempts. Try again in {{time}}.',
    progress: '{{typed}} of {{total}} digits',
    forgot: 'I forgot my PIN',
    saved: 'PIN saved',
  },
  lock: {
    title: 'Who is working?',
    switchUser: 'Switch user',
    addMember: 'Add someone else',
  },
  deactivated: {
    title: 'Your account is deactivated',
    message:
      '{{name}}, you no longer have access to {{store}}. If this is a mistake, talk to the owner.',
    uploaded: 'All your sales are uploaded. You can sign out.',
    remaining_one: '{{count}} change left to upload',
    remaining_other: '{{count}} changes left to upload',
    rejected_one:
      'The store rejected {{count}} change, which the owner can review. You can sign out.',
    rejected_other:
      'The store rejected {{count}} changes, which the owner can review. You can sign out.',
    needsCode:
      'Everything stays on this phone. Ask the owner for a new code and sign in again to upload it.',
    uploading: 'Keep the app open until it finishes.',
    offline: 'Connect to the internet so that the owner receives them.',
    undeliverable:
      'The store refused the upload. Everything stays on this phone; ask the owner to check your access in Team.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign {{name}} out?',
    message: 'Their data and cart are removed from this phone; the sales stay in the store.',
    cart: 'Their cart is removed.',
    undeliverable_one:
      '{{count}} change could not be uploaded. It stays on this phone until they sign in again.',
    undeliverable_other:
      '{{count}} changes could not be uploaded. They stay on this phone until they sign in again.',
    rejected_one: '{{count}} rejected change stays for the owner to review.',
    rejected_other: '{{count}} rejected changes stay for the owner to review.',
    needsPassword: 'Signing in again takes the password and a connection.',
    needsCode: 'Signing in again takes a new code from the owner.',
    blockedTitle: 'You cannot sign out yet',
    blocked_one:
      '{{count}} change exists only on this phone. Upload it first so that it is not lost.',
    blocked_other:
      '{{count}} changes exist only on this phone. Upload them first so that they are not lost.',
    viewPending: 'View list',
  },
};
