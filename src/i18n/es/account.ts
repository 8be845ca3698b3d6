export const account = {
  errors: {
    wrong_credentials: 'El correo o la contraseña no coinciden.',
    email_in_use: 'Ese correo ya tiene una cuenta. Inicia sesión.',
    weak_password: 'Usa una contraseña de al menos 8 caracteres.',
    recent_sign_in_required:
      'Pasaron varios minutos y, por seguridad, no se eliminó nada. Confirma de nuevo.',
    store_missing: 'Esta cuenta todavía no tiene tienda.',
    other_store: 'Este teléfono ya está en otra tienda. Cierra esa sesión primero.',
    outbox_not_empty:
      'Hay cambios que solo están en este teléfono. Súbelos primero desde Pendientes por subir.',
    wrong_pin: 'PIN incorrecto.',
    pin_delayed: 'Demasiados intentos. Espera {{seconds}} segundos.',
    pin_disabled: 'Este PIN quedó bloqueado. Toca «Olvidé mi PIN» para crear otro.',
  },
  itemTypes: {
    'profile.update': 'Datos de la tienda',
  },
  tagline: 'Tu tienda vende, con o sin señal',
  email: 'Correo',
  password: 'Contraseña',
  passwordHint: 'Al menos 8 caracteres.',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  signIn: {
    submit: 'Entrar',
    withEmail: 'Entrar con correo',
    forgotPassword: 'Olvidé mi contraseña',
    createStore: 'Crear mi tienda gratis',
    join: 'Tengo un código',
  },
  legal: {
    section: 'Legal',
    consent: 'Al continuar aceptas los términos y el aviso de privacidad.',
    privacyNotice: 'Aviso de privacidad',
    terms: 'Términos de uso',
  },
  signUp: {
    title: 'Crea tu tienda',
    free: 'Empiezas con el plan Gratis, sin tarjeta.',
    unfinished:
      'Tu cuenta ya existe, pero falta crear la tienda. Completa estos datos y confirma tu contraseña.',
    storeSection: 'Tu tienda',
    accountSection: 'Tu cuenta',
    ownerName: 'Tu nombre',
    submit: 'Crear tienda',
  },
  store: {
    name: 'Nombre de la tienda',
    rfc: 'RFC (opcional)',
    timezone: 'Zona horaria',
  },
  timezones: {
    central: {
      label: 'Hora del Centro',
      places: 'CDMX, Guadalajara, Monterrey y casi todo el país',
    },
    southeast: {
      label: 'Hora del Sureste',
      places: 'Quintana Roo',
    },
    pacific: {
      label: 'Hora del Pacífico',
      places: 'Sonora, Sinaloa, Nayarit y Baja California Sur',
    },
    northwest: {
      label: 'Hora del Noroeste',
      places: 'Baja California',
    },
    northeastBorder: {
      label: 'Frontera noreste',
      places: 'Matamoros, Reynosa, Nuevo Laredo, Piedras Negras y Ojinaga',
    },
    juarez: {
      label: 'Ciudad Juárez',
      places: 'Frontera noroeste de Chihuahua',
    },
  },
  reset: {
    title: 'Recuperar contraseña',
    hint: 'Te enviaremos un enlace para que elijas una contraseña nueva.',
    submit: 'Enviar enlace',
    sentTitle: 'Revisa tu correo',
    sent: 'Si {{email}} tiene una cuenta, el enlace llegará en unos minutos. Busca también en correo no deseado.',
  },
  join: {
    title: 'Entrar con código',
    hint: 'Escribe o escanea el código que el dueño creó para ti en Más › Equipo.',
    code: 'Código de invitación',
    scan: 'Escanear QR',
    type: 'Escribir el código',
    submit: 'Unirme',
  },
  signInAgain: {
    title: 'Volver a entrar',
    passwordHint: 'Confirma tu contraseña. Tus ventas y cambios siguen guardados en este teléfono.',
    codeHint:
      'Pide al dueño un código nuevo: Más › Equipo › {{name}}. Tus ventas siguen guardadas en este teléfono.',
  },
  expired: {
    someone: 'Alguien',
    other: '{{name}} tiene que volver a entrar para subir sus cambios. Siguen guardados.',
    signedOut:
      '{{name}} cerró sesión con cambios sin subir. Se suben cuando vuelva a entrar en este teléfono, desde Más › Cambiar de usuario.',
  },
  ended: {
    title: 'Tu sesión se cerró',
    badge: 'Sesión cerrada',
    staff:
      '{{name}}, el dueño de {{store}} cerró tus sesiones. Pídele un código nuevo para volver a entrar.',
    owner: 'Tu contraseña cambió o tu sesión venció. Vuelve a entrar para seguir en {{store}}.',
    saved: 'Nada se perdió: todo sigue en este teléfono y se sube cuando vuelvas a entrar.',
  },
  storeDeleted: {
    title: 'Esta tienda se eliminó',
    message: 'El dueño eliminó {{store}} y sus cuentas. Ya no se puede vender en ella.',
    unsent_one: '{{count}} cambio se quedó sin subir',
    unsent_other: '{{count}} cambios se quedaron sin subir',
    unsentHint: 'La tienda ya no puede recibir nada. Si hay dinero de por medio, avisa al dueño.',
    action: 'Quitar de este teléfono',
    question: '¿Quitar {{store}} de este teléfono?',
    consequence: 'Se borran sus datos y todo lo que no se subió. No se puede deshacer.',
    confirm: 'Quitar',
  },
  pin: {
    title: 'Tu PIN',
    greeting: 'Hola, {{name}}',
    choose: 'Elige un PIN de 4 dígitos',
    repeat: 'Repite tu PIN',
    enter: 'Escribe tu PIN',
    current: 'Escribe tu PIN actual',
    hint: 'Con él abres tu usuario en este teléfono, aun sin señal.',
    joinHint: 'Con él entras a {{store}} en este teléfono, aun sin señal.',
    sharingHint: 'Antes de prestar el teléfono, protege tu usuario para que nadie más lo abra.',
    mismatch: 'Los PIN no coinciden. Elígelo de nuevo.',
    delay: 'Demasiados intentos. Prueba de nuevo en {{time}}.',
    progress: '{{typed}} de {{total}} dígitos',
    forgot: 'Olvidé mi PIN',
    saved: 'PIN guardado',
  },
  lock: {
    title: '¿Quién atiende?',
    switchUser: 'Cambiar de usuario',
    addMember: 'Agregar a alguien más',
  },
  deactivated: {
    title: 'Tu usuario está desactivado',
    message: '{{name}}, ya no tienes acceso a {{store}}. Si es un error, habla con el dueño.',
    uploaded: 'Todas tus ventas ya se subieron. Puedes cerrar sesión.',
    remaining_one: 'Falta subir {{count}} cambio',
    remaining_other: 'Faltan subir {{count}} cambios',
    rejected_one:
      'La tienda rechazó {{count}} cambio y el dueño puede revisarlo. Ya puedes cerrar sesión.',
    rejected_other:
      'La tienda rechazó {{count}} cambios y el dueño puede revisarlos. Ya puedes cerrar sesión.',
    needsCode:
      'Todo sigue en este teléfono. Pide al dueño un código nuevo y vuelve a entrar para subirlo.',
    uploading: 'Deja la app abierta hasta que termine.',
    offline: 'Conéctate a internet para que le lleguen al dueño.',
    undeliverable:
      'La tienda rechazó el envío. Todo sigue en este teléfono; pide al dueño que revise tu acceso en Equipo.',
  },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar la sesión de {{name}}?',
    message: 'Sus datos y su carrito se borran de este teléfono; las ventas siguen en la tienda.',
    cart: 'Su carrito se borra.',
    undeliverable_one:
      '{{count}} cambio no se ha podido subir. Se queda en este teléfono hasta que vuelva a entrar.',
    undeliverable_other:
      '{{count}} cambios no se han podido subir. Se quedan en este teléfono hasta que vuelva a entrar.',
    rejected_one: '{{count}} cambio rechazado queda para que lo revise el dueño.',
    rejected_other: '{{count}} cambios rechazados quedan para que los revise el dueño.',
    needsPassword: 'Para volver hacen falta la contraseña y conexión.',
    needsCode: 'Para volver hace falta un código nuevo del dueño.',
    blockedTitle: 'Aún no puedes cerrar sesión',
    blocked_one:
      'Hay {{count}} cambio que solo está en este teléfono. Súbelo primero para no perderlo.',
    blocked_other:
      'Hay {{count}} cambios que solo están en este teléfono. Súbelos primero para no perderlos.',
    viewPending: 'Ver lista',
  },
};
