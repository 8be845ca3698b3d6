export const account = {
  errors: {
    wrong_credentials: 'El correo o la contraseña no coinciden.',
    email_in_use: 'Ese correo ya tiene una cuenta. Inicia sesión.',
    weak_password: 'Usa una contraseña de al menos 8 caracteres.',
    store_missing: 'Esta cuenta todavía no tiene tienda.',
    other_store: 'Este teléfono ya está en otra tienda. Cierra esa sesión primero.',
    outbox_not_empty:
      'Hay cambios que solo están en este teléfono. Súbelos antes de cerrar sesión.',
  },
  itemTypes: {
    'profile.update': 'Datos de la tienda',
  },
  email: 'Correo',
  password: 'Contraseña',
  signIn: {
    title: 'Inicia sesión',
    submit: 'Entrar',
  },
};
