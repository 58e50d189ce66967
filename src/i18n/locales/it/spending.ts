import type { Translation } from "../../translationTypes";
import type { spending as english } from "../en/spending";

export const spending: Translation<typeof english> = {
  chooseMonth: "%{month}, scegli un mese",
  thisMonth: "Questo mese",
  chart: "Uscite in sei mesi",
  change: {
    less: "%{amount} in meno di %{month}",
    more: "%{amount} in più di %{month}",
    same: "Come nel mese di %{month}",
  },
  empty: {
    title: "Nessuno scontrino in questo mese",
    message: "Aggiungine uno per vedere dove vanno i tuoi soldi.",
  },
  budget: {
    label: "Budget",
    title: "Budget mensile",
    set: "Imposta un budget mensile",
    explanation: "Riparte ogni mese. Contano solo gli scontrini in questa valuta.",
    remove: "Rimuovi il budget",
    left: "Restano %{amount}",
    over: "%{amount} oltre il budget",
  },
  recurring: {
    title: "Uscite ricorrenti",
    perMonth: "%{amount} al mese",
    billCount: {
      one: "%{count} bolletta o abbonamento",
      other: "%{count} tra bollette e abbonamenti",
    },
    explanation:
      "È la media delle tue attività ricorrenti. Una bolletta conta nei totali quando la aggiungi alle uscite.",
  },
};
