import type { Translation } from "../../translationTypes";
import type { reminders as english } from "../en/reminders";

export const reminders: Translation<typeof english> = {
  title: "Recordatorios",
  hint: {
    once: "Recordatorio el %{date} (%{time}).",
    thenOnDate: "Recordatorio el %{date} (%{time}) y después el %{nextDate}.",
    thenAtTime: "Recordatorio el %{date} (%{time}) y otro más tarde (%{nextTime}).",
    thenOnDateAtTime: "Recordatorio el %{date} (%{time}) y después el %{nextDate} (%{nextTime}).",
    passed: "Sin recordatorio: la hora ya ha pasado.",
    earlyOmitted: "Se omite el recordatorio previo para que no se confunda con la dosis anterior.",
    off: "Tu teléfono no lo mostrará hasta que actives los recordatorios en Ajustes.",
  },
  actions: {
    done: "Hecho",
    snooze: "Posponer 15 min",
  },
  notification: {
    dayAndTime: "%{date} (%{time})",
    earlyTitle: "Próximamente: %{title}",
    earlyMedicine: "Aún no es la hora. Dosis prevista para el %{when}.",
    again: "Sigue en tu lista: %{when}",
    againMedicine: "¿Ya lo has tomado? Basta con tocar «Hecho». Es la misma dosis: %{when}.",
    beforeExpiry: "Caduca el %{date}.",
    onExpiry: "Caduca hoy, %{date}.",
    lockedTitle: "Hay un documento que revisar",
    lockedBody: "Abre Nidelo para ver cuál es.",
    warranty: "La garantía vence el %{date}.",
    openAppTitle: "Tienes más recordatorios",
    openAppBody: "Abre Nidelo para ver qué toca y seguir recibiéndolos.",
    testTitle: "Los recordatorios funcionan",
    testBody: "Así es como te avisará Nidelo.",
  },
  permission: {
    title: "¿Activar los recordatorios?",
    message: "Para avisarte a tiempo, Nidelo necesita permiso para mostrar notificaciones.",
  },
  banner: {
    off: "Los recordatorios están desactivados. Las tareas se guardan, pero tu teléfono no te avisará.",
    blocked:
      "Tu teléfono oculta los recordatorios. En sus ajustes, abre Notificaciones y activa «Recordatorios».",
    failed: "Tu teléfono no ha podido programar algunos recordatorios. Todo sigue guardado.",
    turnOn: "Activar",
  },
  settings: {
    defaultTime: "Recordatorio de tareas sin hora",
    notifications: "Notificaciones",
    on: "Activadas",
    off: "Desactivadas",
    sendTest: "Enviar un recordatorio de prueba",
    testSent: "En unos segundos llegará un recordatorio de prueba.",
    testNeedsPermission: "Activa primero las notificaciones y vuelve a intentarlo.",
    testFailed:
      "Tu teléfono no ha podido programar el recordatorio de prueba. Vuelve a intentarlo en un momento.",
  },
  help: {
    title: "Si un recordatorio llega tarde",
    introduction:
      "Tu teléfono entrega los recordatorios, y algunos ajustes pueden retenerlos. Sus nombres cambian un poco según el modelo.",
    tips: {
      sound: {
        title: "Deja que suene",
        text: "Los modos Silencio, No molestar y Concentración silencian los recordatorios. Añade Nidelo a las apps permitidas.",
      },
      summary: {
        title: "Elige la entrega inmediata",
        text: "Si usas el resumen programado, elige la entrega inmediata en las notificaciones de Nidelo.",
      },
      battery: {
        title: "Quita el límite de batería",
        text: "En los ajustes de la app Nidelo, abre Batería y elige «Sin restricciones».",
      },
      hibernation: {
        title: "Evita que Nidelo se pause",
        text: "Android pausa las apps que pasan meses sin abrirse. En los ajustes de la app Nidelo, desactiva «Pausar actividad si no se usa». Tras forzar su detención, abre Nidelo una vez.",
      },
      openApp: {
        title: "Abre Nidelo de vez en cuando",
        text: "Un teléfono solo guarda cierto número de recordatorios, y cada vez que abres la app se programan los siguientes. Ábrela también al viajar, para que sigan la hora local.",
      },
    },
  },
};
