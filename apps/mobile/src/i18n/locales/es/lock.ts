import type { lock as source } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof source> = {
  title: 'Homnay está bloqueado',
  message: 'Usa tu cara, tu huella o tu código para continuar.',
  failed: 'No ha funcionado. Inténtalo de nuevo o usa tu código.',
  unlock: 'Desbloquear',
  prompt: 'Desbloquear Homnay',
  usePasscode: 'Usar código',
  setting: 'Bloqueo de la app',
  settingHint: 'Pide tu cara o tu huella al abrirla y tras un minuto fuera',
  notEnrolled: 'Configura antes tu cara o tu huella en los ajustes del teléfono',
};
