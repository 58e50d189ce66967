import { findReleasedPhotoPaths, removePhotos } from "../../persistence/photos/releasedPhotos";
import type { StartListening } from "../storeTypes";
import { selectCommittedData } from "./selectors";

export function addCoreListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      state.data !== previousState.data && state.data !== selectCommittedData(state),
    effect: async (_action, { extra }) => {
      await extra.writer.commit();
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCommittedData(state) !== selectCommittedData(previousState),
    effect: async (_action, { getOriginalState, getState, extra }) => {
      const previousData = selectCommittedData(getOriginalState());
      const currentData = selectCommittedData(getState());
      if (previousData && currentData) {
        await removePhotos(extra.services.photoStorage, findReleasedPhotoPaths(previousData, currentData));
      }
    },
  });
}
