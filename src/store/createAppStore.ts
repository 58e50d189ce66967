import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";

import { DataRepository } from "../persistence/storage/DataRepository";
import { ReminderScheduler } from "../reminders/ReminderScheduler";
import type { Services } from "../services/services";
import { DataWriter } from "./core/DataWriter";
import { addCoreListeners } from "./core/listeners";
import { addLockListeners } from "./lock/listeners";
import { addPhotoListeners } from "./photos/listeners";
import { addRecentlyDeletedListeners } from "./recentlyDeleted/listeners";
import { addReminderListeners } from "./reminders/listeners";
import { selectPlanInput } from "./reminders/selectors";
import { createRootReducer, type RootState } from "./rootReducer";
import type { AppDispatch, StoreDependencies } from "./storeTypes";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const repository = new DataRepository(services.storage);
  const dependencies: StoreDependencies = {
    services,
    repository,
    writer: new DataWriter(repository, () => store),
    scheduler: new ReminderScheduler(services, () => selectPlanInput(store.getState())),
  };

  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  addCoreListeners(startListening);
  addLockListeners(startListening);
  addPhotoListeners(startListening);
  addRecentlyDeletedListeners(startListening);
  addReminderListeners(startListening);

  const store: AppStore = configureStore({
    reducer: createRootReducer(services),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state after each action, which stalls a development build with real data.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  return store;
}
