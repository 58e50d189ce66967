import type { DeletionGroup } from "../../domain/recentlyDeleted/deletionGroups";
import { readClock } from "../core/deviceState";
import { showNotice } from "../core/noticeState";
import { selectI18n } from "../core/selectors";
import { unlockDocuments } from "../lock/thunks";
import { selectList } from "../shopping/selectors";
import type { AppThunk } from "../storeTypes";
import { purgeDeletions, restoreDeletion } from "./actions";

/** Resolves to whether `groups` may be shown and changed, asking for the unlock if one contains a locked document. */
export function unlockDeletions(groups: readonly DeletionGroup[]): AppThunk<Promise<boolean>> {
  return async (dispatch) =>
    !groups.some(({ target }) => target.collection === "documents") || dispatch(unlockDocuments());
}

/** `name` is what the notice calls the group. */
export function restoreGroup(group: DeletionGroup, name: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (!(await dispatch(unlockDeletions([group])))) {
      return;
    }
    const { t } = selectI18n(getState());
    dispatch(
      restoreDeletion({
        deletionId: group.id,
        fallbackListName: t("recentlyDeleted.fallbackListName"),
        restoredAt: readClock(services.clock).instant,
      }),
    );
    const { target } = group;
    const list = target.collection === "items" ? selectList(getState(), target.record.listId) : undefined;
    const message = list
      ? t("recentlyDeleted.restoredToList", { name, listName: list.name })
      : t("recentlyDeleted.restored", { name });
    dispatch(showNotice({ message, isAboutDocument: target.collection === "documents" }));
  };
}

export function purgeGroups(groups: readonly DeletionGroup[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (await dispatch(unlockDeletions(groups))) {
      dispatch(purgeDeletions({ deletionIds: groups.map((group) => group.id) }));
      // This also replaces a pending Undo, which would bring a record back without its photo.
      dispatch(showNotice({ message: selectI18n(getState()).t("recentlyDeleted.purged") }));
    }
  };
}
