import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useAppDispatch } from "../../hooks/storeHooks";
import { takeCameraDraft, type RecoveredCameraDraft } from "../../store/photos/thunks";

/** Added to the parameters of a reopened editor, for `usePhotoForm`. */
export interface CameraDraftParams {
  cameraDraft?: RecoveredCameraDraft;
}

/** Reopens the editor that was waiting for a photo when Android terminated the app. Call it from the stack's first screen. */
export function useCameraDraftRecovery(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useEffect(() => {
    void dispatch(takeCameraDraft()).then((cameraDraft) => {
      if (cameraDraft) {
        navigation.dispatch(
          StackActions.push(cameraDraft.routeName, { ...cameraDraft.routeParams, cameraDraft }),
        );
      }
    });
  }, [dispatch, navigation]);
}
