import type { relationship as source } from '../en/relationship';
import type { Translation } from '../translation';

export const relationship: Translation<typeof source> = {
  title: 'Contador de amor',
  couple: '{{partnerName}} y tú',
  dayCount_one: '{{count, number}} día',
  dayCount_many: '{{count, number}} de días',
  dayCount_other: '{{count, number}} días',
  dayNumber: 'Día {{dayCount, number}}',
  since: 'En pareja desde el {{date}}',
  anniversaryToday: 'Hoy es tu aniversario',
  anniversaryIn_one: 'Aniversario en {{count}} día',
  anniversaryIn_many: 'Aniversario en {{count}} de días',
  anniversaryIn_other: 'Aniversario en {{count}} días',
  empty: {
    title: 'Cuenta tus días en pareja',
    message: 'Añade a tu pareja y el día en que empezó todo.',
    action: 'Configurar',
  },
  setup: {
    edit: 'Editar contador',
    partnerName: 'Apodo de tu pareja',
    startDate: 'Fecha de inicio',
    futureStartDate: 'La fecha de inicio no puede ser futura',
    notify: 'Recordatorios de aniversario',
    notifyHint: 'A las {{time}}, cada año y cada 100 días.',
    deleteTitle: '¿Eliminar el contador de amor?',
    deleteMessage: 'Tus recuerdos se conservan.',
  },
  memories: {
    title: 'Recuerdos',
    add: 'Añadir recuerdo',
    empty: 'Aún no hay recuerdos. Añade una primera cita, un viaje o cualquier día especial.',
    milestone: 'Momento clave',
  },
  memoryEditor: {
    newTitle: 'Nuevo recuerdo',
    editTitle: 'Editar recuerdo',
    title: 'Título',
    date: 'Fecha',
    note: 'Nota',
    milestoneHint: 'Los momentos clave destacan entre tus recuerdos.',
    deleteTitle: '¿Eliminar este recuerdo?',
  },
};
