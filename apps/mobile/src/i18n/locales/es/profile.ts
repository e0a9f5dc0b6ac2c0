import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
  weight: 'Peso',
  weightUnit: 'kg',
  weightHint: 'Opcional. Define tu meta diaria de agua.',
  weightRange: 'Escribe entre {{min}} y {{max}} kg',
  activity: 'Nivel de actividad',
  activityLevels: { low: 'Bajo', medium: 'Medio', high: 'Alto' },
  wakeTime: 'Me levanto',
  sleepTime: 'Me acuesto',
  baseCurrency: 'Moneda principal',
  consents: {
    ai: {
      title: 'Uso de IA',
      description:
        'Necesario para el chat y para escanear. Tus mensajes, tus fotos y los nombres de tus carteras y categorías van al servidor de Homnay. Los mensajes y los nombres pueden pasar al modelo de lenguaje que utiliza. La voz va al servicio de dictado de tu teléfono.',
    },
    diagnostics: {
      title: 'Informes de fallos',
      description:
        'Si la app falla o da un error, el punto del código y la versión de la app van al servidor de Homnay. Tus mensajes, importes y fotos, nunca.',
    },
  },
};
