import type { Translation } from "../../translationTypes";
import type { taskEditor as english } from "../en/taskEditor";

export const taskEditor: Translation<typeof english> = {
  editTitle: "Editar tarea",
  save: "Guardar tarea",
  title: "¿Qué hay que hacer?",
  category: "Categoría",
  moreCategories: "Más…",
  when: "Cuándo",
  nextWeek: "En una semana",
  repeat: "Repetir",
  notes: "Notas",
  movedTo: "Aplazada solo esta vez: %{when}",
  interval: {
    daily: "¿Cada cuántos días?",
    weekly: "¿Cada cuántas semanas?",
    monthly: "¿Cada cuántos meses?",
    yearly: "¿Cada cuántos años?",
  },
  weekdays: "Estos días",
  until: "Fecha de fin",
  endsOnSave: "No queda nada pendiente hasta esta fecha. Al guardar, la tarea finaliza.",
  rule: {
    onWeekdays: "%{every}: %{weekdays}",
    onDay: "%{every}, el día %{day}",
    onDayOrLast: "%{every}, el día %{day} o el último si el mes es más corto",
    onDate: "%{every}, el %{date}",
    until: "%{rule}, hasta el %{date}",
  },
  earlyReminder: {
    label: "Recordatorio previo",
    none: "Ninguno",
    hour: "1 hora antes",
    day: "1 día antes",
    threeDays: "3 días antes",
    week: "1 semana antes",
  },
  addTime: "Añadir otra hora",
  alsoAt: "Otra dosis: %{time}",
  removeTime: "Quitar",
  remindAgain: "Volver a avisar",
  remindAgainDescription: "A los 30 minutos, si sigue pendiente",
  doseAlreadyTaken:
    "Ya hay una dosis marcada como tomada para este día. Con esta fecha, volvería a quedar pendiente.",
  history: {
    title: "Últimas dosis",
    takenAt: "Tomado: %{time}",
    takenOn: "Tomado el %{date} (%{time})",
  },
  errors: {
    title: "Escribe qué hay que hacer.",
    interval: "Escribe un número entero del 1 al %{maximum}.",
    until: "Elige una fecha de fin que no sea anterior a la de la tarea.",
  },
};
