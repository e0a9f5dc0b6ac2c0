import type { onboarding as source } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof source> = {
  welcome: {
    title: 'Te damos la bienvenida a Homnay',
    headline: 'Escanea un recibo o solo dilo.',
    tagline: 'Tu dinero, tu agua, tus planes y tus días en pareja, en un solo chat.',
    language: 'Idioma',
    free: 'Empieza gratis. No necesitas tarjeta.',
  },
  signIn: {
    title: 'Iniciar sesión',
    explanation:
      'Te enviaremos un enlace por correo. No hay contraseña, y también sirve para crear tu cuenta.',
    email: 'Correo electrónico',
    sendLink: 'Enviar enlace',
    rateLimited: 'Has pedido demasiados enlaces. Usa el último o inténtalo de nuevo en 15 minutos.',
    expired: 'Vuelve a iniciar sesión. Todo sigue en este teléfono.',
    accountDeleted: 'Tu cuenta y sus datos se han eliminado.',
  },
  checkMail: {
    title: 'Revisa tu correo',
    explanation:
      'Hemos enviado un enlace a {{email}}. Tienes 15 minutos para abrirlo en este teléfono.',
    resend: 'Reenviar enlace',
    resent: 'Hay un enlace nuevo en camino',
    changeEmail: 'Usar otra dirección',
    verifying: 'Iniciando sesión',
    linkExpired: 'El enlace ha caducado, ya se ha usado o es para otra dirección. Pide uno nuevo.',
  },
  restore: {
    title: 'Cargando tus datos',
    failed: 'No se han podido cargar tus datos',
  },
  step: 'Paso {{stepNumber}} de {{stepCount}}',
  profile: {
    title: 'Sobre ti',
    explanation:
      'Así ajustamos tu meta de agua, tus recordatorios y tus totales. Puedes cambiarlo después.',
  },
  notifications: {
    title: 'Recordatorios',
    heading: 'Un aviso en el momento justo',
    explanation:
      'Homnay puede recordarte que bebas agua y avisarte de eventos, aniversarios y presupuestos.',
    allow: 'Permitir notificaciones',
    skip: 'Omitir',
  },
  consents: {
    title: 'Tu privacidad',
    explanation:
      'Ambas opciones están desactivadas hasta que las actives. Puedes cambiarlas en Ajustes.',
    finish: 'Empezar',
  },
};
