import type { common as source } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  continue: 'Continuar',
  delete: 'Eliminar',
  done: 'Listo',
  edit: 'Editar',
  loading: 'Cargando',
  noResults: 'Sin resultados. Prueba con otra palabra.',
  remove: 'Quitar',
  save: 'Guardar',
  search: 'Buscar',
  tryAgain: 'Reintentar',
  today: 'Hoy',
  tomorrow: 'Mañana',
  yesterday: 'Ayer',
  nextMonth: 'Mes siguiente',
  previousMonth: 'Mes anterior',
  tabs: { Home: 'Inicio', Money: 'Dinero', Chat: 'Chat', Water: 'Agua', Calendar: 'Agenda' },
  errors: {
    crashTitle: 'Algo ha salido mal',
    crashMessage: 'Lo que guardaste está a salvo. Intenta abrir Homnay de nuevo.',
    loadTitle: 'No se ha podido cargar',
    loadMessage: 'No se ha perdido nada. Inténtalo de nuevo.',
    outdatedTitle: 'Actualiza Homnay para continuar',
    outdatedMessage:
      'Los datos de este teléfono son de una versión más reciente. No se ha perdido nada.',
    recordDeleted: 'Esto se ha eliminado',
    saveFailed: 'No se ha podido guardar. Inténtalo de nuevo.',
    unreachable: 'No se ha podido conectar con Homnay. Revisa tu conexión e inténtalo de nuevo.',
  },
  validation: {
    required: 'Este campo es obligatorio',
    invalid: 'Revisa este dato',
    email: 'Escribe una dirección como nombre@example.com',
    tooLong: 'Máximo {{max, number}} caracteres',
  },
  unsavedChanges: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito no se ha guardado.',
    discard: 'Descartar',
    keepEditing: 'Seguir editando',
  },
  permissions: {
    openSettings: 'Abrir Ajustes',
    camera:
      'No hay acceso a la cámara. Permítelo en Ajustes para tomar fotos, o elige una de tu galería.',
    microphone:
      'No hay acceso al micrófono. Permítelo en Ajustes para hablar, o escribe tu mensaje.',
    notifications:
      'Las notificaciones están desactivadas. Permítelas en Ajustes para recibir tus recordatorios.',
  },
  photos: {
    add: 'Añadir foto',
    take: 'Tomar foto',
    choose: 'Elegir de la galería',
    view: 'Ver foto',
    remove: 'Quitar foto',
    title: 'Foto',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    unavailable: 'Ahora no se puede mostrar esta foto',
    noCamera: 'Este dispositivo no tiene cámara. Elige una foto de tu galería.',
    tooLarge: 'Esa foto supera los {{megabytes}} MB. Elige una más pequeña.',
    importFailed: 'No se ha podido abrir la foto. Inténtalo de nuevo.',
  },
};
