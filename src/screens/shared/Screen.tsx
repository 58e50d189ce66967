import type { ReactNode } from "react";

import { AddButton } from "../../components/controls/AddButton";
import { Button, type UserAction } from "../../components/controls/Button";
import { ScreenLayout, type ScreenLayoutProps } from "../../components/layout/ScreenLayout";
import { useTheme } from "../../theme/ThemeContext";
import { NoticeSnackbar } from "./NoticeSnackbar";

export interface ScreenProps extends Omit<ScreenLayoutProps, "floating"> {
  /** Floats over the content. In Simple mode and at large text it is a footer, where it hides nothing. */
  addAction?: UserAction;
}

/** The base of every screen: the layout, the add button and the snackbar. */
export function Screen({ addAction, footer, ...layoutProps }: ScreenProps): ReactNode {
  const { isSimple, isStacked } = useTheme();
  const isAddActionInFooter = isSimple || isStacked;
  return (
    <ScreenLayout
      {...layoutProps}
      footer={addAction && isAddActionInFooter ? <Button icon="add" {...addAction} /> : footer}
      floating={
        <>
          {addAction && !isAddActionInFooter && <AddButton {...addAction} />}
          <NoticeSnackbar />
        </>
      }
    />
  );
}
