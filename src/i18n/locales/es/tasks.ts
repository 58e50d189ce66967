import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  newTask: "Nueva tarea",
  addFirst: "Añade tu primera tarea",
  allDay: "Todo el día",
  snoozedUntil: "Pospuesta: %{time}",
  completedFor: "Del %{date}",
  ended: "Finalizada",
  filters: {
    label: "Mostrar",
    open: "Pendientes",
    completed: "Completadas",
  },
  groups: {
    overdue: "Atrasadas",
    today: "Hoy",
    tomorrow: "Mañana",
    thisWeek: "Esta semana",
    later: "Más adelante",
  },
  categories: {
    homework: "Deberes",
    exam: "Examen",
    bill: "Factura",
    medicine: "Medicamento",
    appointment: "Cita",
    home: "Hogar",
    subscription: "Suscripción",
    other: "Otra",
  },
  repeats: {
    none: "Nunca",
    daily: "Cada día",
    weekly: "Cada semana",
    monthly: "Cada mes",
    yearly: "Cada año",
  },
  every: {
    daily: {
      one: "Todos los días",
      other: "Cada %{count} días",
    },
    weekly: {
      one: "Cada semana",
      other: "Cada %{count} semanas",
    },
    monthly: {
      one: "Cada mes",
      other: "Cada %{count} meses",
    },
    yearly: {
      one: "Cada año",
      other: "Cada %{count} años",
    },
  },
  actions: {
    done: "Hecho",
    reopen: "Sin hacer",
    moveToToday: "Pasar a hoy",
    moveToTomorrow: "Pasar a mañana",
    skip: "Omitir esta vez",
  },
  skipQuestion: {
    title: {
      one: "¿Omitir la tarea esta vez?",
      other: "¿Omitir las %{count} tareas esta vez?",
    },
    message:
      "Los medicamentos habituales nunca cambian de día, ni las tareas que ya se repiten para entonces. Las demás fechas no cambian.",
  },
  empty: {
    title: "Aún no hay tareas",
    message: "Apúntalo una vez y Nidelo te avisará cuando llegue el momento.",
  },
  allDone: {
    title: "Todo hecho",
    message: "No tienes nada pendiente. Disfruta de la calma.",
  },
  noCompleted: {
    title: "Aún no hay nada completado",
    message: "Las tareas que marques se guardan aquí.",
  },
  card: {
    title: "Próximas tareas",
    overdue: {
      one: "%{count} atrasada",
      other: "%{count} atrasadas",
    },
    more: {
      one: "%{count} tarea más",
      other: "%{count} tareas más",
    },
    addAnother: "Añadir una tarea",
    nothingToday: "Hoy no hay nada pendiente.",
  },
  dose: {
    takenToday: "Tomado hoy (%{time})",
    otherTakenToday: "Dosis del %{doseDate} tomada hoy (%{time})",
    takenOnOtherDay: "Dosis del %{doseDate} tomada el %{date} (%{time})",
  },
  whichDose: {
    title: "¿Qué dosis has tomado?",
    message:
      "Una dosis anterior de «%{title}» no está marcada como tomada, y aún no es la hora de la de hoy.",
  },
  laterDose: {
    title: "Esta dosis no es para hoy",
    message:
      "La próxima dosis de «%{title}» es el %{date}. Si la marcas ahora como tomada, ese día no habrá recordatorio.",
    confirm: "Marcar la del %{date} como tomada",
  },
  notices: {
    done: "«%{title}»: hecho",
    doneWithNext: "«%{title}»: hecho. La próxima vez, el %{date}.",
    reopened: "«%{title}» vuelve a tu lista",
    snoozed: "«%{title}»: nuevo recordatorio (%{time})",
    skippedWithNext: "«%{title}»: esta vez no. La próxima, el %{date}.",
    skipped: {
      one: "%{count} tarea omitida",
      other: "%{count} tareas omitidas",
    },
    movedOne: {
      today: "«%{title}» pasa a hoy",
      tomorrow: "«%{title}» pasa a mañana",
    },
    movedToToday: {
      one: "%{count} tarea pasa a hoy",
      other: "%{count} tareas pasan a hoy",
    },
    addToSpending: "Añadir a gastos",
    addedToSpending: "Gasto añadido: %{amount}",
  },
};
