import type { chat as source } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof source> = {
  placeholder: 'Mensaje',
  send: 'Enviar',
  scan: 'Escanear una foto',
  offline: 'El asistente necesita conexión',
  thinking: 'Homnay está respondiendo',
  notConverted:
    'No he podido convertir el importe en {{currency}}, así que no se ha guardado. Añádelo en Dinero, donde puedes indicar el tipo de cambio.',
  tooLong: 'El mensaje es demasiado largo. Máximo {{max, number}} caracteres.',
  empty: {
    title: '¿Qué tal tu día?',
    message: 'Escanea un recibo o cuéntame tus gastos, bebidas y planes. Prueba:',
    examples: {
      expense: 'Almuerzo {{amount}}',
      drink: 'He bebido 500 ml de agua',
      reminder: 'Recuérdame llamar a mamá mañana a las 19:00',
      query: '¿Cuánto he gastado este mes?',
    },
  },
  consent: { title: 'El asistente está desactivado', enable: 'Activar el uso de IA' },
  failures: {
    unsent: 'No ha llegado respuesta.',
    timeout: 'El asistente ha tardado demasiado.',
    unreachable: 'No se ha podido conectar con el asistente.',
    credits: 'No te quedan créditos.',
  },
  voice: {
    start: 'Hablar',
    hint: 'Toca para manos libres o mantén pulsado para hablar',
    stop: 'Parar y enviar',
    handsFree: 'Te escucho. Haz una pausa para enviar.',
    holding: 'Te escucho. Suelta para enviar.',
    silent: 'No he oído nada. Inténtalo de nuevo.',
    failed: 'El reconocimiento de voz no está disponible ahora. Escribe tu mensaje.',
  },
  answers: {
    expense: '{{period}}: {{amount}} de gastos.',
    expenseInCategory: '{{period}}: {{amount}} de gastos en {{category}}.',
    income: '{{period}}: {{amount}} de ingresos.',
    incomeInCategory: '{{period}}: {{amount}} de ingresos por {{category}}.',
    budgetLeft: '{{category}}: quedan {{amount}} de {{limit}}',
    budgetExceeded: '{{category}}: {{amount}} por encima del límite de {{limit}}',
    noBudget: 'Aún no hay presupuesto para eso. Se puede crear en Dinero.',
    noWallet: 'Aún no hay ninguna cartera. Se puede añadir en Dinero.',
    labelledValue: '{{label}}: {{value}}',
    water: '{{period}}: {{hydrationMl, number}} de {{goalMl, number}} ml.',
    noEvents: '{{period}}: no hay nada previsto.',
    moreEvents_one: 'y {{count, number}} evento más',
    moreEvents_many: 'y {{count, number}} de eventos más',
    moreEvents_other: 'y {{count, number}} eventos más',
    daysTogether_one: 'Ya va {{count, number}} día junto a {{name}}.',
    daysTogether_many: 'Ya van {{count, number}} de días junto a {{name}}.',
    daysTogether_other: 'Ya van {{count, number}} días junto a {{name}}.',
    noLoveCounter: 'El contador de amor aún no está configurado. Se activa desde Inicio.',
  },
};
