import type { Translation } from "../../translationTypes";
import type { reminders as english } from "../en/reminders";

export const reminders: Translation<typeof english> = {
  title: "Przypomnienia",
  hint: {
    once: "Przypomnienie %{date} o %{time}.",
    thenOnDate: "Przypomnienie %{date} o %{time}, potem %{nextDate}.",
    thenAtTime: "Przypomnienie %{date} o %{time}, potem o %{nextTime}.",
    thenOnDateAtTime: "Przypomnienie %{date} o %{time}, potem %{nextDate} o %{nextTime}.",
    passed: "Bez przypomnienia: jego pora już minęła.",
    earlyOmitted: "Wcześniejsze przypomnienie jest pomijane, aby nie pomylić go z poprzednią dawką.",
    off: "Telefon pokaże je dopiero po włączeniu przypomnień w Ustawieniach Nidelo.",
  },
  actions: {
    done: "Zrobione",
    snooze: "Odłóż na 15 min",
  },
  notification: {
    dayAndTime: "%{date}, godz. %{time}",
    earlyTitle: "Wkrótce: %{title}",
    earlyMedicine: "Jeszcze nie pora na tę dawkę. Termin: %{when}.",
    again: "Wciąż na liście: %{when}",
    againMedicine: "Lek już przyjęty? Wtedy tylko stuknij „Zrobione”. To ta sama dawka: %{when}.",
    beforeExpiry: "Traci ważność %{date}.",
    onExpiry: "Traci ważność dziś, %{date}.",
    lockedTitle: "Dokument wymaga uwagi",
    lockedBody: "Otwórz Nidelo, aby zobaczyć który.",
    warranty: "Gwarancja kończy się %{date}.",
    openAppTitle: "Masz więcej przypomnień",
    openAppBody: "Otwórz Nidelo, aby zobaczyć, co dalej, i nadal je dostawać.",
    testTitle: "Przypomnienia działają",
    testBody: "Tak Nidelo będzie ci przypominać.",
  },
  permission: {
    title: "Włączyć przypomnienia?",
    message: "Aby przypominać na czas, Nidelo potrzebuje zgody na wyświetlanie powiadomień.",
  },
  banner: {
    off: "Przypomnienia są wyłączone. Zadania się zapisują, ale telefon nie da ci znać.",
    blocked:
      "Telefon ukrywa przypomnienia. W jego ustawieniach otwórz Powiadomienia i włącz „Przypomnienia”.",
    failed: "Telefon nie mógł ustawić części przypomnień. Wszystko jest nadal zapisane.",
    turnOn: "Włącz",
  },
  settings: {
    defaultTime: "Zadania całodniowe o",
    notifications: "Powiadomienia",
    on: "Włączone",
    off: "Wyłączone",
    sendTest: "Wyślij próbne przypomnienie",
    testSent: "Próbne przypomnienie przyjdzie za kilka sekund.",
    testNeedsPermission: "Najpierw włącz powiadomienia, potem spróbuj ponownie.",
    testFailed: "Telefon nie mógł ustawić próbnego przypomnienia. Spróbuj ponownie za chwilę.",
  },
  help: {
    title: "Gdy przypomnienie się spóźnia",
    introduction:
      "Przypomnienia wyświetla telefon, a niektóre jego ustawienia mogą je wstrzymywać. Ich nazwy różnią się nieco w zależności od modelu.",
    tips: {
      sound: {
        title: "Zezwól na dźwięk",
        text: "Tryby Cichy, Nie przeszkadzać i Skupienie wyciszają przypomnienia. Dodaj Nidelo do dozwolonych aplikacji.",
      },
      summary: {
        title: "Dostarczaj od razu",
        text: "Jeśli używasz podsumowania według planu, w powiadomieniach Nidelo wybierz dostarczanie natychmiastowe.",
      },
      battery: {
        title: "Wyłącz ograniczenia baterii",
        text: "W ustawieniach aplikacji Nidelo otwórz „Bateria” i wybierz „Bez ograniczeń”.",
      },
      hibernation: {
        title: "Nie usypiaj Nidelo",
        text: "Android wstrzymuje aplikacje nieotwierane od miesięcy. W ustawieniach aplikacji Nidelo wyłącz „Wstrzymuj aktywność nieużywanej aplikacji”. Po wymuszonym zatrzymaniu otwórz Nidelo.",
      },
      openApp: {
        title: "Otwieraj Nidelo co jakiś czas",
        text: "Telefon mieści ograniczoną liczbę przypomnień, a każde otwarcie je uzupełnia. Otwórz aplikację także w podróży, aby przychodziły według czasu lokalnego.",
      },
    },
  },
};
